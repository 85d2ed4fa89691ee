/** Approximates, in HTML, the Android views that the library creates from a built widget tree. */
const fs = require('node:fs');
const path = require('node:path');

const FONT_DIRECTORY = path.resolve(__dirname, '../../src/assets/fonts');
const FONT_FILE_NAMES = ['Pretendard-Medium.otf', 'Pretendard-Bold.otf', 'MaterialDesignIcons.ttf'];

// The values of android.view.Gravity on one axis.
const ALIGNMENTS = { 1: 'center', 5: 'flex-end' };

// A TextView pads its first and last line up to the font's bounding box.
const TEXT_METRICS = { 'line-height': 1.193, 'min-height': '1.193em', margin: '0.129em 0 0.068em' };
const ICON_METRICS = { 'line-height': 1 };

/** Converts Android's #aarrggbb to #rrggbbaa. */
function formatColor(color) {
  return color?.length === 9 ? `#${color.slice(3)}${color.slice(1, 3)}` : color;
}

function formatLength(length) {
  if (length === undefined) return undefined;
  return length === 'match_parent' ? '100%' : `${length}px`;
}

function getBoxStyle({ margin, padding, backgroundGradient: gradient, ...props }) {
  const formatSides = ({ top, right, bottom, left }) =>
    [top, right, bottom, left].map(formatLength).join(' ');
  return {
    flex: `${props.weight ?? 0} 0 auto`,
    width: formatLength(props.width),
    height: formatLength(props.height),
    margin: margin && formatSides(margin),
    padding: padding && formatSides(padding),
    'border-radius': formatLength(props.borderRadius?.topLeft),
    background: gradient
      ? `linear-gradient(135deg, ${formatColor(gradient.from)}, ${formatColor(gradient.to)})`
      : formatColor(props.backgroundColor),
  };
}

function getLinearLayoutStyle({ orientation, gravity, separator }) {
  const horizontal = ALIGNMENTS[gravity & 7] ?? 'flex-start';
  const vertical = ALIGNMENTS[(gravity >> 4) & 7] ?? 'flex-start';
  const isRow = orientation === 'HORIZONTAL';
  return {
    display: 'flex',
    'flex-direction': isRow ? 'row' : 'column',
    'justify-content': isRow ? horizontal : vertical,
    'align-items': isRow ? vertical : horizontal,
    gap: formatLength(separator?.size),
  };
}

function getTextStyle({ fontFamily, fontSize, color, textAlign, maxLines }) {
  return {
    ...(fontFamily === 'MaterialDesignIcons' ? ICON_METRICS : TEXT_METRICS),
    display: '-webkit-box',
    '-webkit-box-orient': 'vertical',
    '-webkit-line-clamp': maxLines,
    overflow: 'hidden',
    'overflow-wrap': 'anywhere',
    'font-family': fontFamily,
    'font-size': formatLength(fontSize),
    'text-align': textAlign,
    color: formatColor(color),
  };
}

const STYLE_GETTERS = {
  LinearLayoutWidget: getLinearLayoutStyle,
  FrameLayoutWidget: () => ({ display: 'grid', 'grid-template': '100% / 100%' }),
  TextWidget: getTextStyle,
};

function renderTreeToHtml({ type, props, children }) {
  const declarations = Object.entries({ ...getBoxStyle(props), ...STYLE_GETTERS[type](props) })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}:${value}`);
  const content = props.text ?? children.map(renderTreeToHtml).join('');
  return `<div style="${declarations.join(';')}">${content}</div>`;
}

/** Returns the style element that the output of `renderTreeToHtml` needs. */
function renderStyleSheet() {
  const fontFaces = FONT_FILE_NAMES.map((fileName) => {
    const data = fs.readFileSync(path.join(FONT_DIRECTORY, fileName), 'base64');
    return `@font-face{font-family:${path.parse(fileName).name};src:url(data:;base64,${data})}`;
  });
  return `<style>${fontFaces.join('')}div{box-sizing:border-box;max-width:100%;grid-area:1/1}</style>`;
}

module.exports = { renderStyleSheet, renderTreeToHtml };
