import { Circle, Path } from 'react-native-svg';

import { coverColors } from '../../styles/coverPalettes';

import { getCirclePath, type SceneProps } from './scene';

const { paper, glow, gold, brass, ink, water } = coverColors;

function ThreeFrames({ palette, offset }: SceneProps) {
  return (
    <>
      <Path d="M0 214h390v46H0z" fill={palette.ground} />
      <Path d="M140 62h110v128H140z" fill={paper} stroke={brass} strokeWidth={7} />
      <Circle cx={195 + offset / 2} cy={112} r={28} fill={palette.accent} />
      <Path d="M152 178l30-40 20 22 14-14 22 32z" fill={palette.deep} />
      <Path d="M34 96h78v66H34z" fill={palette.deep} stroke={paper} strokeWidth={6} />
      <Path d="M40 140q16-22 33 0t33 0v16H40z" fill={water} />
      <Path d="M278 86h72v86h-72z" fill={ink} stroke={paper} strokeWidth={6} />
      <Path d="M290 160v-36a24 24 0 0 1 48 0v36z" fill={gold} />
    </>
  );
}

function LargeCanvas({ palette, offset }: SceneProps) {
  return (
    <>
      <Path d="M0 214h390v46H0z" fill={palette.ground} />
      <Path d="M130 0 70 214h130zM260 0l-70 214h130z" fill={glow} opacity={0.25} />
      <Path d="M100 58h190v116H100z" fill={paper} stroke={ink} strokeWidth={5} />
      <Path d="M112 162V70a92 92 0 0 1 92 92z" fill={palette.deep} />
      <Path d="M214 162l32-58 32 58z" fill={gold} />
      <Circle cx={210 + offset} cy={100} r={26} fill={palette.accent} />
      <Path d="M140 198h110v12H140zM150 210h8v22h-8zM232 210h8v22h-8z" fill={ink} />
    </>
  );
}

function Mobile({ palette, offset }: SceneProps) {
  const drop = offset / 2;
  return (
    <>
      <Path d="M0 222h390v38H0z" fill={palette.ground} />
      <Circle cx={195} cy={126} r={92} fill={glow} opacity={0.55} />
      <Path
        d={`M195 0v62M116 82q79-42 150-6M116 82v${34 + drop}M266 76v36M214 128q46-28 86-6M214 128v${26 - drop}M300 122v24`}
        stroke={ink}
        strokeWidth={3}
        fill="none"
      />
      <Circle cx={116} cy={146 + drop} r={32} fill={palette.accent} />
      <Path d={`M214 ${150 - drop}l28 48h-56z`} fill={palette.deep} />
      <Path d={getCirclePath(300, 160, 16)} fill={paper} />
      <Circle cx={195} cy={62} r={7} fill={gold} />
    </>
  );
}

export const galleryScenes = [ThreeFrames, LargeCanvas, Mobile] as const;
