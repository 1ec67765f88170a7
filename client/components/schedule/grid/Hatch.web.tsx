import { colors } from '@/components/common/theme';

const { page, line } = colors;
const stripes = {
  background: `linear-gradient(135deg, ${page} 45%, ${line} 50%, ${page} 55%) 0 0 / 10px 10px`,
};

/** One element and a repeated tile, which a browser paints far faster than an SVG pattern. */
export const Hatch = () => <div className="absolute inset-0" style={stripes} />;
