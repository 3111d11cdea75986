import { common } from './common';
import { errors } from './errors';
import { format } from './format';
import { subscription } from './subscription';
import { map } from './map';

export const en = {
  common,
  errors,
  format,
  subscription,
  map,
};
