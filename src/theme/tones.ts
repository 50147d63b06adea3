import type { ColorToken } from './colors';

/** Pairs of a muted background class and the foreground token that is legible on it. */
export const TONES = {
  neutral: { className: 'bg-surfaceMuted', color: 'textSecondary' },
  primary: { className: 'bg-primaryMuted', color: 'primary' },
  promotion: { className: 'bg-promotionMuted', color: 'promotion' },
  warning: { className: 'bg-warningMuted', color: 'warning' },
  danger: { className: 'bg-dangerMuted', color: 'danger' },
  info: { className: 'bg-infoMuted', color: 'info' },
} as const satisfies Record<string, { className: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
