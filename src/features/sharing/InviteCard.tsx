import type { ReactNode, Ref } from 'react';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { BRAND_MARK_PATH, BRAND_MARK_SIZE } from '@/components/brandMarkPath';
import { formatShortDate } from '@/lib/time';
import { fontFamilies, radii, SCHEME_COLORS, useTheme } from '@/theme';

import type { Invite } from './queries';

const WIDTH = 288;
const HEIGHT = 388;
const CENTER_X = WIDTH / 2;
const MARK_SIZE = 24;
const PANEL_SIZE = 216;
const PANEL_TOP = 100;
const CODE_SIZE = 176;
const CODE_MARGIN = (PANEL_SIZE - CODE_SIZE) / 2;

/** The card is exported as an image, so it has the same colors in both themes. */
const COLORS = SCHEME_COLORS.dark;

function getInviteLink(inviteId: string): string {
  return `keepsight://invites/${inviteId}`;
}

/** Drawn as one SVG so that `ref.toDataURL` exports all of it. It names nobody, because images get forwarded. */
export function InviteCard({ invite, ref }: { invite: Invite; ref: Ref<Svg> }): ReactNode {
  const accent = COLORS[useTheme().accentName];
  return (
    <Svg ref={ref} width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Rect
        x={0.5}
        y={0.5}
        width={WIDTH - 1}
        height={HEIGHT - 1}
        rx={radii.sheet}
        fill={COLORS.surfaceRaised}
        stroke={COLORS.border}
      />
      <G transform={`translate(${CENTER_X - 54} 22) scale(${MARK_SIZE / BRAND_MARK_SIZE})`}>
        <Path d={BRAND_MARK_PATH} fill={accent} fillRule="evenodd" />
      </G>
      <Text x={CENTER_X - 24} y={40} fill={COLORS.text} fontFamily={fontFamilies.semibold} fontSize={16}>
        Keepsight
      </Text>
      <Text x={CENTER_X} y={80} textAnchor="middle" fill={COLORS.text} fontFamily={fontFamilies.bold} fontSize={22}>
        Be my co-guardian
      </Text>
      <G transform={`translate(${CENTER_X - PANEL_SIZE / 2} ${PANEL_TOP})`}>
        <Rect width={PANEL_SIZE} height={PANEL_SIZE} rx={radii.card} fill={SCHEME_COLORS.light.surface} />
        <G transform={`translate(${CODE_MARGIN} ${CODE_MARGIN})`}>
          <QRCode value={getInviteLink(invite.id)} size={CODE_SIZE} color={COLORS.background} />
        </G>
      </G>
      <Text x={CENTER_X} y={344} textAnchor="middle" fill={COLORS.text} fontFamily={fontFamilies.regular} fontSize={13}>
        Scan it, or sign in to the Keepsight app
      </Text>
      <Text x={CENTER_X} y={365} textAnchor="middle" fill={accent} fontFamily={fontFamilies.mono} fontSize={11}>
        {`VALID UNTIL ${formatShortDate(invite.expiresAt).toUpperCase()}`}
      </Text>
    </Svg>
  );
}
