/**
 * Paths are in centimetres from the point on the ground under the centre of the vehicle, before
 * `lift`. Profiles point left; front and rear paths describe the half with x ≥ 0.
 */
export interface BodyType {
  /** Ground clearance above a saloon's. */
  lift: number;
  wheelRadius: number;
  spokeCount: number;
  hasCladding: boolean;
  hasRoofRails: boolean;
  profile: { upperBody: string; sideGlass: string; endGlass: string; taillight: string };
  front: { headlight: string; grille: string; intake: string };
  rear: { glass: string; taillight: string; lightGuide: string };
}

const WINDSCREEN = 'M-110,-102 C-85,-118 -62,-135 -40,-143 L-35,-141 C-55,-132 -76,-116 -94,-100 Z';

const SALOON: BodyType = {
  lift: 0,
  wheelRadius: 33,
  spokeCount: 10,
  hasCladding: false,
  hasRoofRails: false,
  profile: {
    upperBody: `C-220,-72 -213,-78 -201,-82 C-175,-91 -141,-98 -109,-101 C-85,-117 -60,-136 -35,-143
      C-5,-151 58,-151 91,-144 C118,-137 146,-123 172,-113 L216,-110 Q220,-110 219,-104 L220,-74`,
    sideGlass: `M-83,-98 C-65,-113 -47,-129 -28,-135.5 C0,-142 56,-142 86,-136
      C105,-131 124,-122 138,-112 Q136,-107 128,-106 Z`,
    endGlass: `${WINDSCREEN} M99,-143 C124,-136 148,-124 171,-114 L160,-113 Q128,-131 97,-140 Z`,
    taillight: 'M222,-99 L178,-97 Q186,-87 200,-85 L222,-83 Z',
  },
  front: {
    headlight: 'M42,-66 L47,-76 Q68,-79 84,-86 Q88,-79 85,-72 Q82,-67 72,-66.5 Z',
    grille: 'M0,-77 Q26,-77 44,-75.5 L38,-63 Q36,-59.5 30,-59 L0,-58',
    intake: 'M0,-48 L34,-48 Q39,-48 42,-43 L50,-29 Q51,-25 45,-25 L0,-24',
  },
  rear: {
    glass: 'M0,-141 Q30,-141 48,-138.5 Q53,-138 55,-133 L63,-114 Q64,-110 58,-110 L0,-112',
    taillight: 'M36,-92 L82,-95 Q88,-88 88,-78 Q68,-77 50,-80 Q41,-82 36,-92 Z',
    lightGuide: 'M44,-89 L79,-91 Q83,-87 83.5,-82 L66,-82',
  },
};

const ESTATE: BodyType = {
  lift: 1,
  wheelRadius: 33,
  spokeCount: 7,
  hasCladding: false,
  hasRoofRails: true,
  profile: {
    upperBody: `C-221,-74 -214,-80 -202,-84 C-175,-92 -141,-98 -109,-101 C-85,-117 -60,-136 -35,-143
      C0,-152 110,-151 186,-141 L184,-136 L211,-107 Q219,-102 219,-94 L220,-74`,
    sideGlass: `M-83,-98 C-65,-113 -47,-129 -28,-135.5 C5,-143 100,-142 158,-135
      Q172,-125 181,-112 Q180,-108 172,-107.5 Z`,
    endGlass: `${WINDSCREEN} M185,-137 L212,-107 L199,-108 L174,-136 Z`,
    taillight: 'M222,-101 L176,-99 Q182,-91 198,-89 L222,-85 Z',
  },
  front: {
    headlight: 'M45,-65 L44,-77 Q68,-79 84,-83 Q87,-76 85,-69 Q83,-65 74,-64.5 Z',
    grille: 'M0,-78 L43,-77 L44,-65 Q24,-62 0,-62',
    intake: 'M0,-40 L46,-40 Q52,-40 53,-35 L54,-29 Q54,-25 48,-25 L0,-24',
  },
  rear: {
    glass: 'M0,-137 L50,-136 Q55,-136 57,-131 L67,-109 Q68,-104 61,-104 L0,-103',
    taillight: 'M42,-94 L81,-96 Q88,-89 88,-76 L62,-77 L58,-82 L46,-83 Z',
    lightGuide: 'M48,-90.5 L79,-92 Q83,-88 83.5,-81 L66,-81.5',
  },
};

const CROSSOVER: BodyType = {
  lift: 10,
  wheelRadius: 37,
  spokeCount: 5,
  hasCladding: true,
  hasRoofRails: true,
  profile: {
    upperBody: `C-223,-80 -219,-88 -205,-92 C-178,-98 -141,-101 -109,-102 C-85,-118 -62,-137 -36,-144
      C0,-153 120,-152 191,-142 L187,-136 L209,-109 Q218,-105 218,-96 L219,-74`,
    sideGlass: `M-83,-98 C-65,-114 -48,-130 -28,-136.5 C5,-144 100,-143 160,-136
      Q152,-116 132,-107 Z`,
    endGlass: `${WINDSCREEN} M188,-137 L210,-109 L192,-111 L174,-136 Z`,
    taillight: 'M222,-103 L168,-101 Q176,-94 196,-93 L222,-89 Z',
  },
  front: {
    headlight: 'M47,-68 L48,-79 L84,-86 Q88,-80 86,-73 Q72,-68 60,-68 Z',
    grille: 'M0,-82 L40,-81 Q46,-80.5 46,-75 L45,-62 L37,-51 L0,-50',
    intake: 'M0,-45 L40,-45 L50,-28 L0,-28',
  },
  rear: {
    glass: 'M0,-136 L50,-135 Q55,-135 57,-130 L65,-112 Q66,-107 59,-106.5 L0,-105',
    taillight: 'M0,-94 L80,-97 Q87,-91 88,-82 L58,-82 L48,-89 L0,-89',
    lightGuide: 'M0,-91.5 L78,-93.5 Q82,-90 83,-86 L61,-86',
  },
};

export const BODY_TYPES = [SALOON, CROSSOVER, ESTATE] as const;
