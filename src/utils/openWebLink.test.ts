import {Linking} from 'react-native';
import {openWebLink} from './openWebLink';

it('opens an https link', async () => {
  await openWebLink('https://gh.test/posts/1');

  expect(Linking.openURL).toHaveBeenCalledWith('https://gh.test/posts/1');
});

it.each([
  'tel:0000',
  'intent://scan#Intent;end',
  'file:///announcement.pdf',
  '',
])('refuses the link "%s"', async url => {
  await openWebLink(url);

  expect(Linking.openURL).not.toHaveBeenCalled();
});
