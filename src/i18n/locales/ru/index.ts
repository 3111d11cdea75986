import { common } from './common';
import { errors } from './errors';
import { format } from './format';
import { subscription } from './subscription';

export const ru = {
  common,
  errors,
  format,
  subscription,
};
