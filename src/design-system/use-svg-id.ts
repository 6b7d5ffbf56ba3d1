import { useId } from 'react';

/** A unique id for an SVG definition, restricted to the characters that `url(#id)` accepts. */
export function useSvgId(): string {
  return useId().replace(/\W/g, '');
}
