import {Fragment, useMemo} from 'react';
import Markdown, {MarkdownIt} from 'react-native-markdown-display';
import {useTheme} from 'react-native-paper';

// The typographer would turn "(c)" into ©, and a quotation would swallow the sign of ">5 mEq/L".
const PARSER = MarkdownIt({typographer: false}).disable(['blockquote', 'code', 'fence', 'backticks', 'reference']);
// Markdown would read 5*80*60 as 58060, with the 80 in italics.
const TIMES_SIGN = /(?<=[\w)])\*(?=[\w(])/g;

function wordsOnly(node, children) {
  return <Fragment key={node.key}>{children}</Fragment>;
}

// Nothing that a model writes may fetch a picture or open an address.
const RULES = {image: () => null, link: wordsOnly, blocklink: wordsOnly};

function markdownStyles({type, colors}, variant) {
  const heading = {...type.title, marginTop: 8};
  const rule = {borderColor: colors.outlineVariant};
  return {
    body: {...type[variant], color: colors.onSurface, gap: 8},
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
    paragraph: {marginTop: 0, marginBottom: 0},
    // The font has a file for each weight, and no italics.
    strong: {fontFamily: type.title.fontFamily, fontWeight: 'normal'},
    em: {fontFamily: type.strong.fontFamily, fontStyle: 'normal'},
    list_item: {marginBottom: 4},
    hr: {backgroundColor: colors.outlineVariant},
    table: rule,
    tr: rule,
  };
}

/** Markdown that a model wrote. */
export function AiText({text, variant = 'body'}) {
  const theme = useTheme();
  const style = useMemo(() => markdownStyles(theme, variant), [theme, variant]);
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={style}>
      {text.replace(TIMES_SIGN, '×')}
    </Markdown>
  );
}
