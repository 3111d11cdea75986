import { mirrorPath } from './pathData';

/** A car in a viewfinder, centred on the origin of a 100 × 100 tile. Also the app icon's source. */
export const LOGO = {
  viewfinderStrokeWidth: 5,
  viewfinderPath: mirrorPath(`
    M17,-31 L23,-31 Q31,-31 31,-23 L31,-17 M31,17 L31,23 Q31,31 23,31 L17,31`),
  /** Needs the even-odd fill rule: the windscreen, headlights and plate are holes. */
  vehiclePath: `
    M-9.5,-16 L9.5,-16 Q13,-16 14.3,-12.8 L17.6,-4.6 Q21,-2.4 21,2 L21,14.5 Q21,17 18.5,17 L16,17
    Q13.5,17 13.5,14.5 L13.5,13 L-13.5,13 L-13.5,14.5 Q-13.5,17 -16,17 L-18.5,17 Q-21,17 -21,14.5
    L-21,2 Q-21,-2.4 -17.6,-4.6 L-14.3,-12.8 Q-13,-16 -9.5,-16 Z
    M-9.2,-12.6 Q-10.6,-12.6 -11.1,-11.3 L-13.6,-4.8 L13.6,-4.8 L11.1,-11.3 Q10.6,-12.6 9.2,-12.6 Z
    M-5.6,5.4 Q-6.6,5.4 -6.6,6.4 L-6.6,8.4 Q-6.6,9.4 -5.6,9.4 L5.6,9.4 Q6.6,9.4 6.6,8.4 L6.6,6.4
    Q6.6,5.4 5.6,5.4 Z
    ${mirrorPath('M10.8,1 L16,-0.2 Q17.6,-0.5 17.6,1.2 L17.6,2.4 Q17.6,4.2 15.8,4.2 L10.8,4.2 Q9.4,4.2 9.4,2.8 Q9.4,1.3 10.8,1 Z')}`,
};
