const path = require('node:path');
// A file of its own, so that the app can read the colours without bundling Tailwind.
const { colors } = require('./palette.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    screens: { wide: '900px' },
    extend: {
      // Tailwind's base styles colour placeholders with gray.400.
      colors: { gray: { 400: colors.muted } },
      // Each weight is a family of its own, which is the only form that Android honours.
      fontFamily: { regular: ['Inter_400Regular'], strong: ['Inter_600SemiBold'] },
      fontSize: {
        title: ['22px', '28px'],
        heading: ['17px', '24px'],
        body: ['15px', '21px'],
        small: ['13px', '18px'],
        caption: ['12px', '16px'],
      },
    },
  },
};
