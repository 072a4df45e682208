import { useId, type ReactNode } from 'react';
import { useTheme } from '../src/ui/theme';

const PALETTES = {
  dark: { land: '#15171A', street: '#22252A', park: '#16261B', water: '#0F2231' },
  light: { land: '#E9E8E2', street: '#FFFFFF', park: '#CFE5C8', water: '#BEDCEF' },
};

interface StreetPatternProps {
  origin: { left: number; top: number };
  scale: number;
  userPoint: { left: number; top: number } | null;
}

/** Invented streets that stand in for map tiles. */
export function StreetPattern({ origin, scale, userPoint }: StreetPatternProps): ReactNode {
  const { land, street, park, water } = PALETTES[useTheme().scheme];
  const patternId = useId();
  const transform = `translate(${origin.left} ${origin.top}) scale(${scale})`;
  return (
    <svg width="100%" height="100%" aria-hidden style={{ position: 'absolute', background: land }}>
      <pattern
        id={patternId}
        width={560}
        height={560}
        patternUnits="userSpaceOnUse"
        patternTransform={`${transform} rotate(26)`}
      >
        <path d="M40 0V560M110 0V560M250 0V560M320 0V560M390 0V560M530 0V560" stroke={street} strokeWidth={2} />
        <path d="M0 70H560M0 130H560M0 250H560M0 310H560M0 420H560M0 550H560" stroke={street} strokeWidth={2} />
        <path d="M180 0V560M460 0V560M0 190H560M0 365H560" stroke={street} strokeWidth={6} />
        <path d="M0 424H38V548H0zM532 424H560V548H532zM252 193H388V308H252z" fill={park} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      <path
        d="M420-1500C120-600 260-200 215 60S120 700 520 1500"
        transform={transform}
        fill="none"
        stroke={water}
        strokeWidth={70}
      />
      {userPoint && (
        <g transform={`translate(${userPoint.left} ${userPoint.top})`}>
          <circle r={20} fill="#3B82F6" opacity={0.25} />
          <circle r={7} fill="#3B82F6" stroke="#FFFFFF" strokeWidth={3} />
        </g>
      )}
    </svg>
  );
}
