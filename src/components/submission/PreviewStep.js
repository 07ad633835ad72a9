/**
 * Step 3: the post as it will read, or as the exact Markdown that Copy gives.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import Card from '../../design-system/components/Card';
import ChipGroup from '../../design-system/components/ChipGroup';
import Notice from '../../design-system/components/Notice';
import Text from '../../design-system/components/Text';
import { toMarkdown } from '../../rules/markdown';
import { countCharacters, countOf, formatCount } from '../../utils/text';
import PostView from './PostView';

const FORUM_LIMIT = 2000;

const VIEWS = [{ value: 'preview', label: 'Preview' }, { value: 'markdown', label: 'Markdown' }];

function PreviewStep({ post, warning }) {
  const [view, setView] = useState('preview');
  const markdown = toMarkdown(post);
  const length = countCharacters(markdown);
  const isLong = length > FORUM_LIMIT;

  return (
    <>
      {warning && <Notice message={warning} />}
      <ChipGroup label="Show as" options={VIEWS} value={view} onChange={setView} />
      <Card>
        {view === 'preview' ? <PostView post={post} /> : <Text selectable>{markdown}</Text>}
      </Card>
      <Text centred variant="caption" tone={isLong ? 'danger' : 'muted'}>
        {countOf(length, 'character')}
        {isLong && `. Some forums stop at ${formatCount(FORUM_LIMIT)}.`}
      </Text>
    </>
  );
}

PreviewStep.propTypes = {
  post: PropTypes.arrayOf(PropTypes.shape({})).isRequired,
  warning: PropTypes.string,
};

export default PreviewStep;
