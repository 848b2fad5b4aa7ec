import { Circle, G, Path } from 'react-native-svg';

import { coverColors } from '../../styles/coverPalettes';

import { getCirclePath, repeatPath, type SceneProps } from './scene';

const { paper, gold } = coverColors;

const BAR_HEIGHTS = [8, 24, 48, 30, 74, 110, 62, 130, 82, 46, 94, 54, 28, 40, 10];

function Waveform({ offset }: SceneProps) {
  const bars = BAR_HEIGHTS.map((baseHeight, index) => {
    const height = baseHeight * (1 + (index % 2 === 0 ? offset : -offset) / 80);
    return `M${69 + index * 18} ${130 - height / 2}v${height}`;
  });
  return (
    <G fill="none" strokeLinecap="round">
      <Path
        d={repeatPath(5, (index) => getCirclePath(195, 130, 40 + index * 34))}
        stroke={paper}
        strokeWidth={2}
        opacity={0.16}
      />
      <Path d={bars.filter((_, index) => index % 4 < 3).join('')} stroke={paper} strokeWidth={10} />
      <Path d={bars.filter((_, index) => index % 4 > 2).join('')} stroke={gold} strokeWidth={10} />
    </G>
  );
}

function Turntable({ palette, offset }: SceneProps) {
  return (
    <>
      <Circle cx={185} cy={132} r={118} fill={paper} opacity={0.12} />
      <Circle cx={185} cy={132} r={94} fill={palette.ground} />
      <Path
        d={repeatPath(4, (index) => getCirclePath(185, 132, 46 + index * 12))}
        stroke={palette.accent}
        strokeWidth={2}
        fill="none"
      />
      <Circle cx={185} cy={132} r={32} fill={palette.accent} stroke={gold} strokeWidth={8} />
      <Circle cx={185} cy={132} r={5} fill={palette.ground} />
      <Path
        d={`M298 56v72l${-48 + offset / 2} 42`}
        stroke={paper}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Circle cx={298} cy={56} r={14} fill={paper} />
    </>
  );
}

function Keyboard({ palette, offset }: SceneProps) {
  return (
    <>
      <Path
        d={repeatPath(5, (index) => `M0 ${74 + index * 15}q100-44 195-8t195-8`)}
        stroke={paper}
        strokeWidth={2}
        opacity={0.25}
        fill="none"
      />
      <G transform={`translate(${offset} 0)`}>
        <Path d="M166 126V58l68-14v68h-7V64l-54 11v51z" fill={gold} />
        <Path d={getCirclePath(158, 126, 15) + getCirclePath(219, 112, 15)} fill={gold} />
      </G>
      <Path d={repeatPath(13, (index) => `M${1 + index * 30} 168h28v72h-28z`)} fill={paper} />
      <Path d="M0 240h390v20H0z" fill={palette.deep} />
      <Path
        d={repeatPath(12, (index) =>
          [2, 6].includes(index % 7) ? '' : `M${21 + index * 30} 168h18v46h-18z`,
        )}
        fill={palette.ground}
      />
    </>
  );
}

export const musicScenes = [Waveform, Turntable, Keyboard] as const;
