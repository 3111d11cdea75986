import { capture } from './capture';
import { card } from './card';
import { cloud } from './cloud';
import { common } from './common';
import { draft } from './draft';
import { errors } from './errors';
import { format } from './format';
import { inspection } from './inspection';
import { legal } from './legal';
import { log } from './log';
import { map } from './map';
import { queue } from './queue';
import { settings } from './settings';
import { signIn } from './signIn';
import { station } from './station';
import { subscription } from './subscription';
import { viewer } from './viewer';

export const ru = {
  capture,
  card,
  cloud,
  common,
  draft,
  errors,
  format,
  inspection,
  legal,
  log,
  map,
  queue,
  settings,
  signIn,
  station,
  subscription,
  viewer,
};
