/** Formats channels from 0 to 255 as `#RRGGBB`. */
export function formatHexColor([red, green, blue]) {
  const digits = [red, green, blue].map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}
