@tailwind base;
@tailwind components;
@tailwind utilities;

/* html2canvas measures the text baseline with an inline <img>. Under Tailwind's
   `display: block`, all text in a captured image is drawn several pixels too low. */
img {
  display: inline;
}
