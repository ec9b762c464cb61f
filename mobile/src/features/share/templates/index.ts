import { archTemplate } from './arch';
import { dawnTemplate } from './dawn';
import { mosaicTemplate } from './mosaic';
import { nightTemplate } from './night';
import { paperTemplate } from './paper';
import { springTemplate } from './spring';
import type { Template } from './template';

export type { Template };

export const TEMPLATES = [
  paperTemplate,
  nightTemplate,
  dawnTemplate,
  archTemplate,
  springTemplate,
  mosaicTemplate,
];

export function getTemplate(index: number): Template {
  const template = TEMPLATES[index];
  if (!template) throw new RangeError(`Template index ${index} is outside 0 to 5.`);
  return template;
}
