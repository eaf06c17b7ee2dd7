export type AccentName =
  'green' | 'teal' | 'blue' | 'purple' | 'rose' | 'yellow' | 'orange' | 'red' | 'gray';

type Accent = {
  /** Bars, gauges and the header rule. Not for text. */
  fill: string;
  /** `fill` at 15% over the card color, flattened so that it looks the same on any background. */
  tint: string;
  /** Text and icons, on the page, a card or `tint`. */
  text: string;
};

export type Palette = {
  page: string;
  card: string;
  border: string;
  /** The outline of a control, which needs more weight than a card's `border`. */
  outline: string;
  /** Tracks, round header actions and disabled controls. */
  muted: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  scrim: string;
  accents: Record<AccentName, Accent>;
};

export const lightPalette: Palette = {
  page: '#F4F4F4',
  card: '#FFFFFF',
  border: '#EDEDED',
  outline: '#CFCFCF',
  muted: '#EDEDED',
  text: '#212121',
  secondaryText: '#616161',
  primary: '#4CBF24',
  onPrimary: '#10240A',
  scrim: '#00000080',
  accents: {
    green: { fill: '#4CBF24', tint: '#E4F5DE', text: '#26730F' },
    teal: { fill: '#0F7A7A', tint: '#DBEBEB', text: '#0B6B6B' },
    blue: { fill: '#195EDF', tint: '#DDE7FA', text: '#1552C4' },
    purple: { fill: '#8829BC', tint: '#EDDFF5', text: '#7C18B2' },
    rose: { fill: '#CE177D', tint: '#F8DCEC', text: '#B30F6B' },
    yellow: { fill: '#EABA10', tint: '#FCF5DB', text: '#7A5F00' },
    orange: { fill: '#FF6B00', tint: '#FFE9D9', text: '#A84400' },
    red: { fill: '#EB3030', tint: '#FCE0E0', text: '#BE1A06' },
    gray: { fill: '#9E9E9E', tint: '#F0F0F0', text: '#616161' },
  },
};

export const darkPalette: Palette = {
  page: '#121412',
  card: '#1E201E',
  border: '#2E312E',
  outline: '#4A4E4A',
  muted: '#2E312E',
  text: '#F2F4F2',
  secondaryText: '#ABB0AB',
  primary: '#4CBF24',
  onPrimary: '#10240A',
  scrim: '#00000080',
  accents: {
    green: { fill: '#4CBF24', tint: '#25381F', text: '#7BDB57' },
    teal: { fill: '#0F7A7A', tint: '#1C2E2C', text: '#5CD0D0' },
    blue: { fill: '#195EDF', tint: '#1D293B', text: '#8DB4FF' },
    purple: { fill: '#8829BC', tint: '#2E2136', text: '#D3A0F2' },
    rose: { fill: '#CE177D', tint: '#381F2C', text: '#FF92C9' },
    yellow: { fill: '#EABA10', tint: '#3D371C', text: '#F2CF55' },
    orange: { fill: '#FF6B00', tint: '#402B1A', text: '#FFAD70' },
    red: { fill: '#EB3030', tint: '#3D2221', text: '#FF9A8F' },
    gray: { fill: '#9E9E9E', tint: '#313331', text: '#ABB0AB' },
  },
};
