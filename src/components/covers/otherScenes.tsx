import { Circle, Path } from 'react-native-svg';

import { coverColors } from '../../styles/coverPalettes';

import { getCirclePath, repeatPath, type SceneProps } from './scene';

const { paper, stone, glow, gold } = coverColors;

function Marquee({ palette, offset }: SceneProps) {
  return (
    <>
      <Circle cx={288 + offset} cy={78} r={34} fill={glow} />
      <Path d="M0 216h390v44H0z" fill={palette.ground} />
      <Path d="M108 148h174v72H108z" fill={stone} />
      <Path d="M195 74q-34 52-103 74h206q-69-22-103-74z" fill={paper} />
      <Path
        d="M195 74q-20 50-62 74h41zM195 74q20 50 62 74h-41zM195 44l30 10-30 10z"
        fill={palette.accent}
      />
      <Path
        d={repeatPath(5, (index) => `M${92 + index * 41.2} 148a20.6 14 0 0 0 41.2 0z`)}
        fill={palette.deep}
      />
      <Path d="M193 42h4v36h-4zM195 168q-6 34-28 52h56q-22-18-28-52z" fill={palette.deep} />
    </>
  );
}

function Terrace({ palette, offset }: SceneProps) {
  return (
    <>
      <Circle cx={270 + offset} cy={66} r={30} fill={glow} />
      <Path d="M0 222V132h83v90zM307 222V126h83v96z" fill={stone} />
      <Path d="M83 222V112l37-32 37 32v110z" fill={palette.accent} />
      <Path d="M157 222V78h14V62h12v16h50v144z" fill={paper} />
      <Path d="M233 222V120a37 30 0 0 1 74 0v102z" fill={palette.deep} />
      <Path
        d={repeatPath(6, (index) => {
          const x = 97 + Math.floor(index / 2) * 75 + (index % 2) * 29;
          return `M${x} 128h17v28h-17z`;
        })}
        fill={gold}
      />
      <Path
        d={repeatPath(3, (index) => `M${108 + index * 75} 222v-32a12 12 0 0 1 24 0v32z`)}
        fill={palette.ground}
      />
      <Path d="M0 220h390v40H0z" fill={palette.ground} />
    </>
  );
}

function Bandstand({ palette, offset }: SceneProps) {
  return (
    <>
      <Circle cx={112 + offset} cy={70} r={28} fill={glow} />
      <Path d={getCirclePath(62, 162, 40) + getCirclePath(326, 150, 48)} fill={palette.accent} />
      <Path d="M59 170h6v54h-6zM323 160h6v64h-6z" fill={palette.deep} />
      <Path d="M0 222q195-30 390 0v38H0z" fill={palette.ground} />
      <Path
        d={`${repeatPath(4, (index) => `M${138 + index * 36} 126h7v74h-7z`)}M126 198h138v18H126zM138 176h114v4H138z`}
        fill={paper}
      />
      <Path d="M195 66q-22 46-78 56v8h156v-8q-56-10-78-56z" fill={palette.deep} />
      <Circle cx={195} cy={64} r={7} fill={gold} />
    </>
  );
}

export const otherScenes = [Marquee, Terrace, Bandstand] as const;
