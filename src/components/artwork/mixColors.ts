function parseChannel(hexColor: string, index: number): number {
  return Number.parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16);
}

/** Blends two `#RRGGBB` colours; `ratio` is the share of `overlay`, from 0 to 1. */
export function mixColors(base: string, overlay: string, ratio: number): string {
  const channels = [0, 1, 2].map((index) =>
    Math.round(parseChannel(base, index) * (1 - ratio) + parseChannel(overlay, index) * ratio),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, '#FFFFFF', ratio);
}

export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, '#000000', ratio);
}
