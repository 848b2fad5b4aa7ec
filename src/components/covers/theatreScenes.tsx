import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { coverColors } from '../../styles/coverPalettes';

import { getCirclePath, repeatPath, type SceneProps } from './scene';

const { paper, glow, gold, brass } = coverColors;

const MASK = 'M-46-52q46 16 92 0v52c0 36-24 60-46 60S-46 36-46 0z';
const MASK_EYES = 'M-32-12q11-14 22 0-11 7-22 0M10-12q11-14 22 0-11 7-22 0';

function Curtains({ palette, offset }: SceneProps) {
  const spotX = 195 + offset;
  return (
    <>
      <Path d={`M195 20 ${spotX - 85} 226h170z`} fill={glow} opacity={0.35} />
      <Path d="M0 214h390v46H0z" fill={palette.ground} />
      <Ellipse cx={spotX} cy={222} rx={88} ry={14} fill={glow} opacity={0.8} />
      <Path
        d="M0 0h170Q150 130 60 170q20 30 14 90H0zM390 0H220q20 130 110 170-20 30-14 90h74z"
        fill={palette.accent}
      />
      <Path
        d="M50 0Q48 110 24 166M340 0q2 110 26 166M88 0Q76 110 36 166M302 0q12 110 52 166M126 0Q104 110 48 166M264 0q22 110 78 166"
        stroke={palette.deep}
        strokeWidth={4}
        fill="none"
      />
      <Path
        d={repeatPath(7, (index) => getCirclePath(index * 65, 0, 36))}
        fill={palette.deep}
        stroke={brass}
        strokeWidth={3}
      />
    </>
  );
}

function Masks({ palette, offset }: SceneProps) {
  return (
    <>
      <Path d={repeatPath(10, (index) => `M${index * 42} 0h20v260h-20z`)} opacity={0.1} />
      <Circle cx={195} cy={132} r={108} fill={glow} opacity={0.18} />
      <G transform={`translate(238 142) rotate(${14 + offset / 4})`}>
        <Path d={MASK} fill={gold} />
        <Path d={`${MASK_EYES}M-20 36q20-30 40 0-20-10-40 0`} fill={palette.ground} />
      </G>
      <G transform={`translate(156 118) rotate(${-12 + offset / 4})`}>
        <Path d={MASK} fill={paper} />
        <Path d={`${MASK_EYES}M-24 16q24 42 48 0-24 12-48 0`} fill={palette.ground} />
      </G>
    </>
  );
}

function Auditorium({ palette, offset }: SceneProps) {
  const drawSeats = (x: number, y: number) =>
    repeatPath(9, (index) => `M${x + index * 48} ${y}v-26q0-14 14-14h14q14 0 14 14v26z`);
  return (
    <>
      <Path d="M95 196v-66a100 86 0 0 1 200 0v66z" fill={palette.ground} />
      <Path d="M113 196v-64a82 70 0 0 1 164 0v64z" fill={glow} />
      <Path
        d={repeatPath(11, (index) => {
          const angle = (index * Math.PI) / 10;
          return getCirclePath(195 + 91 * Math.cos(angle), 131 - 78 * Math.sin(angle), 4);
        })}
        fill={gold}
      />
      <Path
        d={`${getCirclePath(195 + offset, 122, 10)}M${195 + offset} 130l22 56h-44z`}
        fill={palette.accent}
      />
      <Path d={drawSeats(-18, 226)} fill={palette.deep} />
      <Path d={drawSeats(-42, 260)} fill={palette.ground} />
    </>
  );
}

export const theatreScenes = [Curtains, Masks, Auditorium] as const;
