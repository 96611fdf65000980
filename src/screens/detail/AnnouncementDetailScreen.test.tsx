import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {getCurrentRoute, launchDetail} from '../../../test/detail';
import {adapters} from '../../../test/device';
import {buildAnnouncement} from '../../../test/factories';
import {pressButton, pressControl} from '../../../test/press';
import {useSeenStore} from '../../stores/seen.store';

const {title, sourceUrl} = buildAnnouncement();

it('shows the provider, region and posted date under the title', async () => {
  await launchDetail();

  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
  expect(
    screen.getByText('Gyeonggi Housing (GH) · Suwon · Posted Dec 30, 2026'),
  ).toBeOnTheScreen();
});

it('marks the announcement as opened', async () => {
  await launchDetail();

  expect(useSeenStore.getState().openedIds).toEqual(['gh-1']);
});

it('shares the title, window and official link', async () => {
  await launchDetail();

  pressButton('Share');

  expect(adapters.shareService.shareText).toHaveBeenCalledTimes(1);
  const [text] = adapters.shareService.shareText.mock.lastCall;
  expect(text.replaceAll('\u00a0', ' ').split('\n')).toEqual([
    title,
    'Applications: Mon, Jan 11 ~ Fri, Jan 15',
    sourceUrl,
  ]);
});

it('reports a share that failed', async () => {
  await launchDetail();
  adapters.shareService.shareText.mockRejectedValue(new Error('No activity'));

  pressButton('Share');

  expect(await screen.findByText('Could not share')).toBeOnTheScreen();
});

it('opens the source page of a closed announcement', async () => {
  await launchDetail({applyEnd: '2027-01-12'});

  pressButton('Apply on official site');

  expect(Linking.openURL).toHaveBeenCalledWith(sourceUrl);
});

it('does not open a source URL that is not a web link', async () => {
  await launchDetail({sourceUrl: 'file:///data/post.html'});

  pressButton('Apply on official site');

  expect(Linking.openURL).not.toHaveBeenCalled();
});

it('opens the prices near the announcement', async () => {
  await launchDetail();

  pressButton('Nearby prices');

  expect(getCurrentRoute()).toEqual({
    name: 'NearbyPrices',
    params: {announcementId: 'gh-1'},
  });
});

it('opens the limits of the supply type', async () => {
  await launchDetail();

  pressControl('link', 'Income and asset limits');

  expect(getCurrentRoute()).toEqual({
    name: 'Limits',
    params: {supplyType: 'happy'},
  });
});
