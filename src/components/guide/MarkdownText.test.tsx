import {render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {BUNDLED_GUIDE} from '../../../test/guide';
import {pressControl} from '../../../test/press';
import {MarkdownText} from './MarkdownText';

it.each(['ko', 'en'])(
  'leaves no markdown syntax in any %s answer',
  language => {
    const answers = BUNDLED_GUIDE.faqEntries.map(
      entry => entry.answerMarkdown[language],
    );

    render(<MarkdownText markdown={answers.join('\n\n')} />);

    expect(screen.root).not.toHaveTextContent(/[*_`#[\]]/);
  },
);

it('numbers an ordered list', () => {
  render(<MarkdownText markdown={'1. Apply\n2. Wait'} />);

  expect(screen.root).toHaveTextContent('1.Apply2.Wait');
});

it('opens a link in the browser', () => {
  Linking.openURL.mockResolvedValueOnce();
  render(<MarkdownText markdown="[Apply](https://apply.test/)" />);

  pressControl('link', 'Apply');

  expect(Linking.openURL).toHaveBeenCalledWith('https://apply.test/');
});

it('shows an image as a link instead of loading it', () => {
  render(<MarkdownText markdown="![Map](https://apply.test/map.png)" />);

  expect(screen.getByRole('link', {name: 'Map'})).toBeOnTheScreen();
});

it('shows HTML as text', () => {
  render(<MarkdownText markdown="<b>Apply</b>" />);

  expect(screen.getByText('<b>Apply</b>')).toBeOnTheScreen();
});
