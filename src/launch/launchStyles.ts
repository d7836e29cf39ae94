import { fontFamily } from '../theme/fontFamily.web';
import { darkTheme, lightTheme, type AppTheme } from '../theme/themes';
import {
  breakpoints,
  COMPACT_LAYOUT_WIDTH,
  SHORT_WINDOW_HEIGHT,
  type TextVariant,
} from '../theme/tokens';

const { colors, gradients, opacities, radii, sizes, spacing, typography } = lightTheme;

function formatFont(variant: TextVariant): string {
  const { fontWeight, fontSize, lineHeight } = typography[variant];
  return `font: ${fontWeight} ${fontSize}px/${lineHeight}px ${fontFamily}`;
}

function formatColorRules(theme: AppTheme): string {
  return `
    #launch { background: ${theme.colors.background}; color: ${theme.colors.text} }
    #launch :is(header, footer) p { color: ${theme.colors.muted} }
    #launch footer { background: ${theme.colors.card}; box-shadow: ${theme.shadows.card} }
    #launch footer b { color: ${theme.colors.text} }
    #launch footer .icon {
      background: ${theme.colors.primary.tint}; color: ${theme.colors.primary.text}
    }`;
}

/** Like ScreenLayout, the launch screen applies the larger side inset to both sides. */
const SIDE_INSET = 'max(env(safe-area-inset-left), env(safe-area-inset-right))';

function formatGutter(gutter: number): string {
  const padding = `calc(max(0px, 50% - ${SIDE_INSET} - ${sizes.contentWidth.narrow / 2}px) + ${gutter}px)`;
  return `padding-left: ${padding}; padding-right: ${padding}`;
}

function formatSquare(side: string): string {
  return `width: ${side}; height: ${side}`;
}

/** A list, because the build cannot rewrite `:is` around a combinator for Chrome 85. */
function selectInTappedButton(selector: string): string {
  return ['emergency', 'regular']
    .map((tap) => `#launch[data-tap='${tap}'] > [value='${tap}'] ${selector}`)
    .join();
}

/** The buttons must lie where the app then draws its own; a browser test compares the two. */
export const LAUNCH_STYLES = `
  #launch {
    position: fixed; inset: 0; overflow: auto; display: flex; flex-direction: column;
    border: solid transparent;
    border-width: env(safe-area-inset-top) ${SIDE_INSET} env(safe-area-inset-bottom);
    padding-block: ${spacing.lg}px; ${formatGutter(spacing.xl)}; ${formatFont('body')}
  }
  ${formatColorRules(lightTheme)}
  @media (prefers-color-scheme: dark) { ${formatColorRules(darkTheme)} }
  #launch :is(h1, h2, p) { margin: 0 }
  #launch h1 { ${formatFont('title')} }
  #launch h2 { ${formatFont('heading')} }
  #launch strong { ${formatFont('hero')}; margin-block: ${spacing.md}px ${spacing.xs}px }

  #launch button {
    flex: 1 0 auto; display: flex; flex-direction: column; align-items: center;
    justify-content: center; margin-top: ${spacing.md}px; padding: ${spacing.lg}px ${spacing.md}px;
    border: 0; border-radius: ${radii.xl}px; color: ${colors.onGradient}; font: inherit;
    cursor: pointer; touch-action: manipulation
  }
  #launch button:active { opacity: ${opacities.pressed} }
  #launch [value='emergency'] { background: linear-gradient(135deg, ${gradients.emergency.join()}) }
  #launch [value='regular'] { background: linear-gradient(135deg, ${gradients.primary.join()}) }
  #launch .icon {
    display: grid; place-items: center; ${formatSquare(`${sizes.circle.xl}px`)};
    border-radius: 50%; background: ${colors.gradientHighlight}
  }
  #launch svg {
    width: ${sizes.icon.md}px; fill: none; stroke: currentColor; stroke-width: 2;
    stroke-linecap: round; stroke-linejoin: round
  }
  #launch .icon > svg { width: 54%; height: 54% }

  #launch footer {
    display: flex; align-items: center; gap: ${spacing.md}px; margin-top: ${spacing.md}px;
    padding: ${spacing.md}px ${spacing.lg}px; border-radius: ${radii.lg}px
  }
  #launch footer .icon { flex: none; ${formatSquare(`${sizes.circle.md}px`)} }
  #launch footer b { display: block; ${formatFont('bodyStrong')} }

  #launch :is(.progress, .sent, .check, .warning), ${selectInTappedButton(':is(.hint, svg)')} { display: none }
  ${selectInTappedButton('.progress')} { display: block }
  ${selectInTappedButton('.icon::after')} {
    content: ''; ${formatSquare('40%')}; border: ${spacing.xs}px solid; border-radius: 50%;
    border-top-color: transparent; animation: launch-spin 1s linear infinite
  }
  @keyframes launch-spin { to { transform: rotate(1turn) } }
  #launch.offline .warning {
    display: grid; justify-items: center; gap: ${spacing.xs}px; text-align: center;
    margin-top: ${spacing.md}px; padding: ${spacing.lg}px ${spacing.md}px;
    border-radius: ${radii.lg}px; background: ${colors.warning.fill}; color: ${colors.warning.onFill}
  }

  #launch[data-tap='sent'] :is(.siren, .warning), #launch[data-tap='sent'] [value='emergency'] .hint { display: none }
  #launch[data-tap='sent'] :is(.sent, .check) { display: block }

  @media (prefers-reduced-motion: reduce) { #launch .icon::after { animation: none !important } }
  @media (max-height: ${SHORT_WINDOW_HEIGHT - 1}px) {
    #launch .icon { ${formatSquare(`${sizes.circle.md}px`)} }
  }
  @media (max-width: ${COMPACT_LAYOUT_WIDTH - 1}px) {
    #launch :is(h1, strong) { ${formatFont('heading')} }
  }
  @media (min-width: ${breakpoints.tablet}px) {
    #launch { padding-top: ${spacing.xxl}px; ${formatGutter(spacing.xxxl)} }
    #launch header { padding-bottom: ${spacing.xs}px }
  }`;
