import {View} from 'react-native';
import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import {openWebLink} from '../../utils/openWebLink';
import {AppText} from '../ui/AppText';

// The library draws these with fixed light-theme colors, and an image would need the network.
const UNSUPPORTED_SYNTAX = [
  'backticks',
  'blockquote',
  'code',
  'fence',
  'hr',
  'image',
  'table',
];
const markdownParser = MarkdownIt().disable(UNSUPPORTED_SYNTAX);

function getListMarker(item: ASTNode, list: ASTNode): string {
  return list.type === 'ordered_list' ? `${item.index + 1}.` : '•';
}

const renderBlock: RenderFunction = (node, children) => (
  <View key={node.key} className={node.type === 'body' ? 'gap-2.5' : 'gap-1'}>
    {children}
  </View>
);

const RENDER_RULES: RenderRules = {
  body: renderBlock,
  paragraph: renderBlock,
  bullet_list: renderBlock,
  ordered_list: renderBlock,
  list_item: (node, children, [list]) => (
    <View key={node.key} className="flex-row gap-2">
      <AppText aria-hidden tone="muted">
        {getListMarker(node, list)}
      </AppText>
      <View className="flex-1">{children}</View>
    </View>
  ),
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
  text: node => node.content,
  strong: (node, children) => (
    <AppText key={node.key} variant="bodyStrong" tone="heading">
      {children}
    </AppText>
  ),
  link: (node, children) => (
    <AppText
      key={node.key}
      role="link"
      variant="bodyStrong"
      tone="info"
      className="underline"
      onPress={() => openWebLink(node.attributes.href)}>
      {children}
    </AppText>
  ),
};

export function MarkdownText({markdown}: {markdown: string}) {
  return (
    <Markdown markdownit={markdownParser} rules={RENDER_RULES}>
      {markdown}
    </Markdown>
  );
}
