import type { Crew } from '@rackmates/core/models/crews';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { findInviteUrl } from '../../actions/crews/inviteCodeActions';
import { defineStyles, radii, usePalette } from '../../theme';
import { AfterPaint, Column, Text } from '../ui';

const QR_CODE_SIZE = 168;
/** In modules, as the QR standard requires. */
const QUIET_ZONE_WIDTH = 4;

const QrCode = memo(function QrCode({ text }: { text: string }): ReactElement {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_WIDTH });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
      <Path d={path} fill={usePalette().ink} />
    </Svg>
  );
});

export function InviteQrCode({ crew }: { crew: Crew }): ReactElement | null {
  const styles = useStyles();
  const inviteUrl = findInviteUrl(crew);
  if (!inviteUrl) return null;
  return (
    <Column gap="sm">
      <View accessible role="img" aria-label="QR code of the invitation" style={styles.code}>
        <AfterPaint>
          <QrCode text={inviteUrl} />
        </AfterPaint>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        Friends can scan this with their camera.
      </Text>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  code: {
    alignSelf: 'center',
    width: QR_CODE_SIZE,
    height: QR_CODE_SIZE,
    borderRadius: radii.md,
    backgroundColor: colors.paper,
  },
}));
