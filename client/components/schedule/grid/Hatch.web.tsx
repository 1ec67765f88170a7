import { colors } from '@/components/common/theme';

const { page, line } = colors;
const stripes = {
  background: `linear-gradient(135deg, ${page} 46%, ${line} 50%, ${page} 54%) 0 0 / 12px 12px`,
};

/** One element and a repeated tile, which a browser paints far faster than an SVG pattern. */
export const Hatch = () => <div className="absolute inset-0" style={stripes} />;
