import { Circle, G, Path } from 'react-native-svg';

import { coverColors } from '../../styles/coverPalettes';

import { getCirclePath, repeatPath, type SceneProps } from './scene';

const { paper, stone, glow, gold, ink, water } = coverColors;

function Rooftops({ palette }: Pick<SceneProps, 'palette'>) {
  return (
    <Path
      d="M0 226v-62h40v-22h36v38h44v46zM262 226v-46h38v-34l22-18 22 18v16h46v64z"
      fill={palette.deep}
      opacity={0.22}
    />
  );
}

function FoldedMap({ palette, offset }: SceneProps) {
  return (
    <>
      <Circle cx={195} cy={138} r={112} fill={glow} opacity={0.5} />
      <Path d="M0 226h390v34H0z" fill={palette.ground} />
      <Path d="M84 98l74-16 74 16 74-16v116l-74 16-74-16-74 16z" fill={paper} />
      <Path d="M158 82l74 16v116l-74-16z" fill={stone} />
      <Path d="M84 178q40-34 74-14t74 18 74-32v18q-34 34-74 32t-74-18-74 14z" fill={water} />
      <Path
        d={`M112 140q26-34 54-8t${62 + offset / 2} 10`}
        stroke={palette.deep}
        strokeWidth={5}
        strokeDasharray="1 11"
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={112} cy={140} r={8} fill={palette.deep} />
      <G transform={`translate(${234 + offset / 2} 142)`}>
        <Path d="M0 0c-14-22-30-38-30-58a30 30 0 0 1 60 0C30-38 14-22 0 0z" fill={palette.accent} />
        <Circle cy={-58} r={12} fill={paper} />
      </G>
    </>
  );
}

function Signpost({ palette, offset }: SceneProps) {
  return (
    <>
      <Circle cx={112 + offset} cy={62} r={30} fill={glow} />
      <Rooftops palette={palette} />
      <Path d="M0 226q195-28 390 0v34H0z" fill={palette.ground} />
      <Path d="M190 64h10v132l8 8v18h-26v-18l8-8z" fill={palette.deep} />
      <Circle cx={195} cy={58} r={10} fill={gold} />
      <Path d="M200 76h74l18 15-18 15h-74zM200 146h56l18 15-18 15h-56z" fill={paper} />
      <Path d="M190 110h-76l-18 15 18 15h76z" fill={palette.accent} />
      <Path d="M214 91h48M214 161h30" stroke={palette.deep} strokeWidth={5} strokeLinecap="round" />
      <Path d="M126 125h50" stroke={paper} strokeWidth={5} strokeLinecap="round" />
    </>
  );
}

function TourBus({ palette, offset }: SceneProps) {
  return (
    <>
      <Circle cx={280 + offset} cy={66} r={30} fill={glow} />
      <Rooftops palette={palette} />
      <Path d="M0 214h390v46H0z" fill={palette.ground} />
      <Path
        d={repeatPath(4, (index) => {
          const x = 118 + index * 35;
          return getCirclePath(x, 92, 8) + getCirclePath(x, 114, 13);
        })}
        fill={palette.deep}
      />
      <Path d="M92 112h154V88h36q16 0 16 16v90q0 10-10 10H102q-10 0-10-10z" fill={palette.accent} />
      <Path d="M92 130h206v7H92z" fill={gold} />
      <Path
        d={`${repeatPath(5, (index) => `M${104 + index * 38} 147h30v26h-30z`)}M256 98h30v22h-30z`}
        fill={paper}
      />
      <Path
        d={getCirclePath(138, 204, 11) + getCirclePath(254, 204, 11)}
        fill={stone}
        stroke={ink}
        strokeWidth={11}
      />
    </>
  );
}

/** These show sightseeing and no landmark, which would be mistaken for the listed site. */
export const siteScenes = [FoldedMap, Signpost, TourBus] as const;
