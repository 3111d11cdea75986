import type { VehicleSide } from '../../domain/slots';
import { createCirclePath, mirrorPath } from './pathData';

/** Coordinates are centimetres from the point on the ground under the centre of the vehicle. */
interface VehicleDrawing {
  viewBoxWidth: number;
  /** Drawn at every size. */
  contour: string;
  /** Replaces `features` where closed shapes would merge. */
  simplifiedFeatures: string;
  features: string;
  /** Thin lines, drawn only at large sizes. */
  details: string;
}

const END_CONTOUR = `
  M0,-147 C22,-147 40,-146 50,-143.5 C57,-142 60,-138 63,-132 L77,-101
  C85,-94 90,-86 90,-72 L90,-34 Q90,-20 76,-20 L0,-20
  M87,-24.5 L87,-6 Q87,0 81,0 L69,0 Q63,0 63,-6 L63,-20`;
const DOOR_MIRROR = `
  M78,-100 L84,-103 M84,-103 L84,-109 Q84,-114 90,-114 Q104,-114 104,-106 Q104,-101 97,-101 Z`;
const SIMPLIFIED_CABIN = 'M0,-99 L77,-99 M84,-107 L100,-109';

const FRONT: VehicleDrawing = {
  viewBoxWidth: 252,
  contour: mirrorPath(END_CONTOUR),
  simplifiedFeatures: mirrorPath(`${SIMPLIFIED_CABIN} M50,-68 L72,-74 M0,-43 L22,-43`),
  features: mirrorPath(`${DOOR_MIRROR}
    M0,-139 C20,-139 36,-138.5 47,-137 Q53,-136 55,-131 L66,-106 Q68,-101 62,-101.5
    Q32,-104 0,-104
    M47,-66 Q44,-66 45.5,-69 L48,-74 Q49,-76 52,-76.5 L78,-82 Q83,-83 83,-78 L82.5,-74
    Q82,-68 75,-67.5 Z
    M0,-75 L35,-75 Q39,-75 37.5,-71.5 L34,-63.5 Q32.5,-60 28,-60 L0,-60
    M0,-51 L25,-51 Q27,-51 27,-49 L27,-39 Q27,-37 25,-37 L0,-37`),
  details: mirrorPath(`
    M54,-96 Q44,-90 39,-82 M0,-67.5 L29,-67.5 M0,-44 L19,-44
    M0,-28 L42,-28 Q46,-28 44.5,-32 L41,-40 Q39.5,-44 35,-44 L27,-44
    M62,-44 L79,-49 Q82,-50 82,-46 L82,-37 Q82,-33 78,-33 L66,-33 Q63,-33 62,-36 L60.5,-41
    Q60,-43.5 62,-44 Z`),
};

const REAR: VehicleDrawing = {
  viewBoxWidth: 252,
  contour: mirrorPath(END_CONTOUR),
  simplifiedFeatures: mirrorPath(`${SIMPLIFIED_CABIN}
    M68,-80 L68,-66 M0,-73 L22,-73 M0,-46 L90,-46`),
  features: mirrorPath(`${DOOR_MIRROR}
    M0,-138 C20,-138 34,-137.5 45,-136 Q51,-135 53,-130.5 L60,-115 Q62,-110 56,-110.5
    Q30,-112 0,-112
    M44,-90 L77,-91 Q83,-87 83.5,-80 Q84,-75 78,-75 L54,-77 Q49,-77.5 46.5,-81 L42.5,-87
    Q41,-90 44,-90 Z
    M0,-83 L25,-83 Q27,-83 27,-81 L27,-71 Q27,-69 25,-69 L0,-69
    M0,-54 L66,-54 Q81,-54 90,-60`),
  details: mirrorPath(`
    M0,-102 Q38,-102 66,-99 M0,-76 L19,-76 M0,-133 L12,-133 M61,-90.5 L61,-76.5
    M59,-76.5 L56,-66 Q54,-60 47,-60 L0,-60 M62,-41 L79,-42
    M0,-33 L44,-33 Q49,-33 51,-29 L55,-20`),
};

const WHEEL_CENTERS_X = [-137, 131];

function createWheelCircles(radius: number): string {
  return WHEEL_CENTERS_X.map((x) => createCirclePath(x, -34, radius)).join(' ');
}

const WHEEL_SPOKES = WHEEL_CENTERS_X.map(
  (x) => `M${x},-39 v-17 M${x + 4.8},-35.5 l16,-5.3 M${x - 4.8},-35.5 l-16,-5.3
    M${x + 3},-30 l10,13.7 M${x - 3},-30 l-10,13.7`,
).join(' ');

const PROFILE: VehicleDrawing = {
  viewBoxWidth: 484,
  contour: `
    M-168,-20 L-210,-20 Q-220,-20 -222,-29 C-225,-40 -226,-53 -223,-63 C-220,-73 -213,-79 -201,-83
    C-175,-92 -141,-98 -109,-101 C-85,-117 -60,-136 -35,-144 C-5,-152 58,-152 91,-144
    C118,-137 146,-122 170,-112 L210,-108 Q219,-107 219,-98 L220,-74 Q226,-66 225,-54 L223,-36
    Q221,-26 211,-25 L162,-20 M100,-20 L-106,-20 ${createWheelCircles(34)}`,
  simplifiedFeatures: 'M-109,-100 L150,-100 M25,-149 L25,-100',
  features: `
    M-65,-112 C-54,-121 -41,-131 -28,-135.5 C0,-142 56,-142 86,-135.5 C103,-131 120,-123 134,-114
    Q138,-108 128,-106.5 L-52,-100
    M-74,-100 Q-72,-113 -58,-113 Q-52,-113 -52,-104 Q-52,-95 -60,-95 Q-75,-94 -74,-100 Z
    M26,-140 L22,-103 ${createWheelCircles(21)}
    M-221,-67 L-200,-68 Q-186,-71 -178,-82 M219,-82 L203,-83 Q193,-86 188,-94`,
  details: `${WHEEL_SPOKES} ${createWheelCircles(5)}
    M-176,-20 A41.5,41.5 0 1 1 -98,-20 M92,-20 A41.5,41.5 0 1 1 170.4,-21
    M-74,-99 L-83,-98.5 C-90,-80 -88,-55 -84,-38 Q-82,-31 -75,-31 L70,-31 Q77,-31 79,-38
    C83,-62 96,-77 112,-86 Q120,-94 120,-106 M22,-103 Q16,-66 19,-31 M94,-133 L99,-105.5
    M-8,-87 L8,-87.5 M86,-91 L102,-91.5`,
};

/** The profile points left; `VehicleOutline` reflects it for the right side. */
export const VEHICLE_DRAWINGS: Record<VehicleSide, VehicleDrawing> = {
  front: FRONT,
  rear: REAR,
  left: PROFILE,
  right: PROFILE,
};
