const { colors, fonts, layout, typeScale } = require('./constants/theme.ts');

const fontSize = Object.fromEntries(
  Object.entries(typeScale).map(([name, [size, lineHeight]]) => [name, [`${size}px`, `${lineHeight}px`]]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/Root.tsx`, `${__dirname}/{app,components,device,utils}/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize,
    extend: {
      fontFamily: { onest: fonts.regular, 'onest-medium': fonts.medium, 'onest-semibold': fonts.semibold },
      maxWidth: { content: `${layout.maxContentWidth}px` },
    },
  },
};
