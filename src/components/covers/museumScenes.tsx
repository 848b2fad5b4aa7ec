import { Circle, Path } from 'react-native-svg';

import { coverColors } from '../../styles/coverPalettes';

import { getCirclePath, repeatPath, type SceneProps } from './scene';

const { paper, stone, glow, gold } = coverColors;

function Portico({ palette, offset }: SceneProps) {
  return (
    <>
      <Circle cx={280 + offset} cy={74 + offset / 2} r={40} fill={glow} opacity={0.85} />
      <Path d="M96 136h198v74H96z" fill={palette.deep} opacity={0.55} />
      <Path d="M80 122 195 66l115 56zM72 208h246v10H72z" fill={paper} />
      <Path d="M128 114l67-33 67 33zM84 124h222v12H84zM56 218h278v10H56z" fill={stone} />
      <Path d={repeatPath(7, (index) => `M${95 + index * 31} 136h14v74h-14z`)} fill={paper} />
      <Path d="M0 228h390v32H0z" fill={palette.ground} />
      <Path d={getCirclePath(22, 206, 34) + getCirclePath(372, 200, 40)} fill={palette.accent} />
    </>
  );
}

function Dome({ palette, offset }: SceneProps) {
  return (
    <>
      <Circle cx={104 + offset} cy={80 - offset / 2} r={32} fill={glow} opacity={0.85} />
      <Path d="M143 118a52 52 0 0 1 104 0zM189 50h12v20h-12z" fill={palette.deep} />
      <Circle cx={195} cy={45} r={7} fill={gold} />
      <Path d="M40 160h310v66H40z" fill={stone} />
      <Path d="M135 116h120v110H135zM32 152h326v10H32z" fill={paper} />
      <Path
        d={repeatPath(5, (index) => `M${149 + index * 20} 126h12v18h-12z`)}
        fill={palette.deep}
        opacity={0.55}
      />
      <Path
        d={repeatPath(6, (index) => {
          const x = 54 + index * 27 + (index > 2 ? 132 : 0);
          return `M${x} 208v-26a7.5 7.5 0 0 1 15 0v26z`;
        })}
        fill={palette.deep}
        opacity={0.55}
      />
      <Path d="M173 226v-38a22 22 0 0 1 44 0v38z" fill={palette.accent} />
      <Path d="M0 226h390v34H0z" fill={palette.ground} />
    </>
  );
}

function Amphora({ palette, offset }: SceneProps) {
  return (
    <>
      <Path
        d="M125 224V108a70 70 0 0 1 140 0v116zM10 224v-92a44 44 0 0 1 88 0v92zM292 224v-92a44 44 0 0 1 88 0v92z"
        fill={glow}
        opacity={0.7}
      />
      <Path
        d="M178 92c-26-8-30 20-14 34M212 92c26-8 30 20 14 34"
        stroke={palette.deep}
        strokeWidth={6}
        fill="none"
      />
      <Path
        d="M172 76h46l-9 12v14c38 16 30 56-4 80l10 10h-40l10-10c-34-24-42-64-4-80V88z"
        fill={palette.accent}
      />
      <Path
        d={`M164 ${138 + offset / 3}${repeatPath(4, () => 'l7.75-8 7.75 8')}`}
        stroke={paper}
        strokeWidth={4}
        fill="none"
      />
      <Path d="M159 192h72v36h-72zM34 184h40v44H34zM316 184h40v44h-40z" fill={paper} />
      <Path d={`${getCirclePath(54, 164, 20)}M316 184l20-46 20 46z`} fill={palette.deep} />
      <Path d="M0 224h390v36H0z" fill={palette.ground} />
    </>
  );
}

export const museumScenes = [Portico, Dome, Amphora] as const;
