import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, SchemeContext, sizes, spacing } from '../../theme';
import { backdropColors, cardColors, getBackdropIdAt } from '../../theme/cardColors';
import { CardBackdrop } from '../cards/CardBackdrop';
import { CardText } from '../cards/CardText';
import { RankEmblem } from '../records/RankEmblem';
import { Column, Logo, Row } from '../ui';
import type { RecapPage } from './recapPages';

/** The size at which the longest page fits with unscaled text. */
const DESIGN_SIZE = { width: 320, height: 520 };
const MAX_LARGE_HEADLINE_LENGTH = 12;
const LARGE_HEADLINE_SCALE = 1.25;

export interface RecapPageViewProps {
  page: RecapPage;
  pageIndex: number;
  /** The user and the period. */
  byline: string;
  width: number;
  height: number;
  /** Kept free of text at the top and the bottom. */
  verticalInset?: number;
}

/** One page of a recap, on the screen and in its story image. It is dark in both themes. */
export function RecapPageView(props: RecapPageViewProps): ReactElement {
  const { page, pageIndex, byline, width, height, verticalInset = 0 } = props;
  const scale = Math.min(
    width / DESIGN_SIZE.width,
    (height - 2 * verticalInset) / DESIGN_SIZE.height,
  );
  const backdropId = getBackdropIdAt(pageIndex);
  const padding = spacing.xl * scale;
  const gap = spacing.sm * scale;
  const headlineScale = page.headline.length > MAX_LARGE_HEADLINE_LENGTH ? 1 : LARGE_HEADLINE_SCALE;
  return (
    <SchemeContext value="dark">
      <View
        style={{
          width,
          height,
          padding,
          paddingVertical: padding + verticalInset,
          backgroundColor: backdropColors[backdropId].base,
        }}
      >
        <View style={StyleSheet.absoluteFill}>
          <CardBackdrop backdropId={backdropId} width={width} />
        </View>
        <Column fill justify="flex-end" style={{ gap, paddingBottom: padding }}>
          <CardText scale={scale} variant="overline">
            {page.topic}
          </CardText>
          <CardText
            scale={scale * headlineScale}
            role="heading"
            variant="display"
            numberOfLines={3}
          >
            {page.headline}
          </CardText>
          <CardText scale={scale} variant="heading">
            {page.caption}
          </CardText>
          {page.rows.length > 0 && (
            <Column
              style={{
                gap: 1.5 * gap,
                marginTop: 2 * gap,
                padding: 2 * gap,
                borderRadius: 2 * gap,
                backgroundColor: cardColors.songChip,
              }}
            >
              {page.rows.map(({ label, value, tier }, index) => (
                <Row key={index} style={{ gap }}>
                  {tier !== undefined && <RankEmblem tier={tier} size={sizes.avatar * scale} />}
                  <CardText scale={scale} numberOfLines={1} style={layoutStyles.fill}>
                    {label}
                  </CardText>
                  <CardText scale={scale} variant="bodyBold" color="accent">
                    {value}
                  </CardText>
                </Row>
              ))}
            </Column>
          )}
        </Column>
        <Row style={{ gap }}>
          <Logo size={sizes.avatar * scale} />
          <Column fill>
            <CardText scale={scale} variant="captionBold" numberOfLines={1}>
              {byline}
            </CardText>
            <CardText scale={scale} variant="caption">
              Rackmates
            </CardText>
          </Column>
        </Row>
      </View>
    </SchemeContext>
  );
}
