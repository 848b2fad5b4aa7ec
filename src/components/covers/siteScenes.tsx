import { Circle, Path } from 'react-native-svg';

import { coverColors } from '../../styles/coverPalettes';

import { getCirclePath, repeatPath, type SceneProps } from './scene';

const { paper, glow, gold, water } = coverColors;

function River() {
  return (
    <>
      <Path d="M0 208h390v52H0z" fill={water} />
      <Path
        d="M84 228h44M176 240h56M262 226h36"
        stroke={paper}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.6}
      />
    </>
  );
}

function Bridge({ palette, offset }: SceneProps) {
  return (
    <>
      <Circle cx={195 + offset / 2} cy={130 + offset} r={54} fill={glow} />
      <River />
      <Path
        d="M112 108Q70 172 0 180M278 108q42 64 112 72M150 108h90"
        stroke={palette.accent}
        strokeWidth={6}
        fill="none"
      />
      <Path
        d="M112 212V92l20-34 20 34v120zM238 212V92l20-34 20 34v120zM0 180h390v8H0z"
        fill={palette.deep}
      />
    </>
  );
}

function ClockTower({ palette, offset }: SceneProps) {
  return (
    <>
      <Circle cx={250 + offset} cy={112 + offset / 2} r={46} fill={glow} />
      <Path
        d={`M170 210v-50${repeatPath(8, () => 'h16l6-18 6 18')}v50zM0 210v-30h130v30z`}
        fill={palette.ground}
      />
      <Path d="M128 210V122h-5V76h7l20-48 20 48h7v46h-5v88z" fill={palette.deep} />
      <Circle cx={150} cy={99} r={17} fill={paper} />
      <Path d="M150 87v12l8 5" stroke={palette.deep} strokeWidth={3} fill="none" />
      <Path
        d={`M141 134h5v60h-5zM154 134h5v60h-5z${repeatPath(8, (index) => `M${184 + index * 28} 174h7v20h-7z`)}`}
        fill={gold}
      />
      <River />
    </>
  );
}

function Wheel({ palette, offset }: SceneProps) {
  const getRimPoint = (index: number) => {
    const angle = (index * Math.PI) / 7 + offset / 40;
    return { x: 195 + 74 * Math.cos(angle), y: 116 + 74 * Math.sin(angle) };
  };
  const rimPoints = Array.from({ length: 14 }, (_, index) => getRimPoint(index));
  return (
    <>
      <Circle cx={292 + offset} cy={70} r={26} fill={glow} />
      <Path
        d="M0 210v-44h36v-20h30v34h40v30zM280 210v-38h30v-34h28v22h52v50z"
        fill={palette.ground}
      />
      <Path
        d={rimPoints.map(({ x, y }) => `M195 116L${x} ${y}`).join('')}
        stroke={paper}
        strokeWidth={1.5}
      />
      <Circle cx={195} cy={116} r={74} stroke={paper} strokeWidth={5} fill="none" />
      <Path
        d={rimPoints.map(({ x, y }) => getCirclePath(x, y, 8)).join('')}
        fill={palette.accent}
      />
      <Path d="M163 212l32-96 32 96" stroke={palette.deep} strokeWidth={7} fill="none" />
      <Circle cx={195} cy={116} r={10} fill={palette.deep} />
      <River />
    </>
  );
}

export const siteScenes = [Bridge, ClockTower, Wheel] as const;
