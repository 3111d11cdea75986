import { cloud } from './cloud';
import { common } from './common';
import { errors } from './errors';
import { format } from './format';
import { subscription } from './subscription';
import { map } from './map';

export const en = {
  cloud,
  common,
  errors,
  format,
  subscription,
  map,
};
