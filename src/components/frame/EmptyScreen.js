/**
 * A whole screen that has nothing to show but an EmptyState, whose props it takes.
 */

import PropTypes from 'prop-types';
import EmptyState from '../../design-system/components/EmptyState';
import Screen from './Screen';
import ScrollBody from './ScrollBody';
import TabHeader from './TabHeader';

function EmptyScreen({ heading, headerAction, ...emptyState }) {
  return (
    <Screen header={<TabHeader title={heading} action={headerAction} />}>
      <ScrollBody>
        <EmptyState {...emptyState} />
      </ScrollBody>
    </Screen>
  );
}

EmptyScreen.propTypes = {
  heading: PropTypes.string.isRequired,
  headerAction: PropTypes.node,
};

export default EmptyScreen;
