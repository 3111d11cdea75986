import { common } from './common';
import { errors } from './errors';
import { format } from './format';
import { subscription } from './subscription';

export const en = {
  common,
  errors,
  format,
  subscription,
};
