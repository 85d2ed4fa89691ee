import { FlexWidget } from 'react-native-android-widget';

import Glyph from './Glyph';
import Label from './Label';
import { CENTERED, FILL_PARENT, FLEX_HEIGHT, FLEX_WIDTH, ROW } from './layoutStyles';
import TapTarget from './TapTarget';
import ValueLabel from './ValueLabel';
import { RADII } from '../../theme/metrics';

/** The `padding` around the fill is part of the tap target. */
function StepButton({ theme, button, padding, style }) {
  const { colors, scale } = theme;
  const fill = { backgroundColor: colors.accentFill, borderRadius: RADII.card * scale };
  return (
    <TapTarget element={button} style={{ ...style, padding: padding * scale }}>
      <FlexWidget style={{ ...FILL_PARENT, ...CENTERED, ...fill }}>
        <Glyph theme={theme} icon={button.icon} size={26} />
      </FlexWidget>
    </TapTarget>
  );
}

function RowStepper({ model: { body, buttons }, theme }) {
  const buttonProps = {
    theme,
    padding: 6,
    style: { width: 48 * theme.scale, height: 'match_parent' },
  };
  return (
    <FlexWidget style={{ ...FILL_PARENT, ...ROW }}>
      <StepButton {...buttonProps} button={buttons.down} />
      <FlexWidget style={{ ...FLEX_WIDTH, ...CENTERED }}>
        <ValueLabel theme={theme} text={body.value} maxSize={25} maxWidth={60} />
        <Label
          theme={theme}
          text={body.caption}
          size={11}
          color="secondaryText"
          lineCount={2}
          isCentered
        />
      </FlexWidget>
      <StepButton {...buttonProps} button={buttons.up} />
    </FlexWidget>
  );
}

function CardStepper({ model: { body, buttons }, theme }) {
  const { scale } = theme;
  const buttonProps = { theme, padding: 3, style: FLEX_HEIGHT };
  return (
    <FlexWidget style={{ ...FILL_PARENT, ...ROW, padding: 10 * scale, paddingLeft: 14 * scale }}>
      <FlexWidget style={{ ...FLEX_WIDTH, justifyContent: 'center' }}>
        <Label theme={theme} text={body.overline} size={13} color="secondaryText" />
        <ValueLabel theme={theme} text={body.value} maxSize={46} maxWidth={76} />
        <Label theme={theme} text={body.caption} size={13} color="secondaryText" lineCount={2} />
      </FlexWidget>
      <FlexWidget style={{ width: 57 * scale, height: 'match_parent' }}>
        <StepButton {...buttonProps} button={buttons.up} />
        <StepButton {...buttonProps} button={buttons.down} />
      </FlexWidget>
    </FlexWidget>
  );
}

export default function StepperLayout({ model, theme }) {
  const Stepper = model.size === 'rectangular' ? RowStepper : CardStepper;
  return <Stepper model={model} theme={theme} />;
}
