import cjkFriendly from 'markdown-it-cjk-friendly';
import { useMemo, type ReactElement } from 'react';
import { Text } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/components/ui/AppText';
import { FONT_FAMILIES } from '@/lib/fonts';
import { useTheme } from '@/lib/theme';
import { TEXT_VARIANTS } from '@/lib/themeTokens';

// Without the plugin, emphasis that touches Japanese punctuation stays as asterisks. The
// typographer would turn "(c)" into a copyright sign.
const markdownIt = MarkdownIt({ typographer: false }).use(cjkFriendly).disable('image');

const RULES: RenderRules = {
  textgroup: (node, children) => (
    <AppText key={node.key} language="ja">
      {children}
    </AppText>
  ),
  code_inline: (node, _children, _parents, styles) => (
    <Text key={node.key} accessibilityLanguage="en" style={styles.code_inline}>
      {node.content}
    </Text>
  ),
};

export function ExplanationMarkdown({ markdown }: { markdown: string }): ReactElement {
  const { tw } = useTheme();
  const styles = useMemo(() => {
    const { fontSize, lineHeight } = TEXT_VARIANTS.body;
    return {
      body: { ...tw`gap-2 text-textPrimary`, fontSize, lineHeight },
      paragraph: {},
      strong: { ...tw`bg-accentSubtle`, fontFamily: FONT_FAMILIES.ja.bold },
      code_inline: { fontFamily: FONT_FAMILIES.en.bold },
      bullet_list: tw`gap-1`,
      bullet_list_icon: { ...tw`ml-1 mr-2 text-primary`, fontFamily: FONT_FAMILIES.en.heavy },
      blockquote: tw`border-l-4 border-border pl-3`,
      code_block: tw`rounded-tile bg-surfaceMuted p-3`,
      fence: tw`rounded-tile bg-surfaceMuted p-3`,
    };
  }, [tw]);

  return (
    <Markdown markdownit={markdownIt} rules={RULES} style={styles} mergeStyle={false}>
      {markdown}
    </Markdown>
  );
}
