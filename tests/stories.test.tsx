import { render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { runAndSettle } from './support/renderApp';

const sourceDirectory = path.join(__dirname, '../src');

const stories = readdirSync(sourceDirectory, { recursive: true })
  .filter(file => file.endsWith('.stories.tsx'))
  .flatMap(file => {
    const { default: meta, ...storyExports } = require(path.join(sourceDirectory, file));
    return Object.entries(storyExports).map(([name, story]) => [`${meta.title}/${name}`, story]);
  });

afterEach(() => {
  console.error.mockRestore();
  console.warn.mockRestore();
});

test.each(stories)('renders %s without an error or a warning', async (_name, story) => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');

  render(story.render());
  await runAndSettle(() => {});

  expect(screen.getByTestId('story', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
