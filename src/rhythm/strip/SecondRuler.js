import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';
import {G, Rect, Text as SvgText} from 'react-native-svg';
import {PHOTO_INKS} from '../photoInks.js';
import {lineAcross} from './levelView.js';

const LARGE_BOX_MM = 5;
const TOP = 8;
const HEIGHT = 18;

/** One second as the reader took it. Every number rests on that, the calipers' too, so she can hold it to the grid. */
export function SecondRuler({result, view}) {
  const {t} = useTranslation();
  const {type} = useTheme();
  const [left, right] = [0, 1].map((seconds) => lineAcross(view, result, seconds).top.x);
  return (
    <G>
      <Rect x={left} y={TOP} width={right - left} height={HEIGHT} fill={PHOTO_INKS.shade} stroke={PHOTO_INKS.frame} />
      <SvgText
        x={(left + right) / 2}
        y={TOP + HEIGHT / 2 + 4}
        textAnchor="middle"
        fontFamily={type.label.fontFamily}
        fontSize={12}
        fill={PHOTO_INKS.frame}
      >
        {t('rhythm.strip.ruler', {boxes: result.paperSpeed / LARGE_BOX_MM})}
      </SvgText>
    </G>
  );
}
