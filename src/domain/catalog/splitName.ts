/** A minifigure's name lists its parts after the first comma: "Fireman, White Helmet, Radio". */
export function splitName(name: string): { shortName: string; description: string } {
  const [shortName = name, ...parts] = name.split(', ');
  return { shortName, description: parts.join(', ') };
}
