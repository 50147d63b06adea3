import { render, screen } from '@testing-library/react-native';
import { Illustration } from './Illustration';
import svgByName from './illustrations.generated.json';

const HIDDEN = { includeHiddenElements: true };

describe('Illustration', () => {
  it('draws the named picture', () => {
    render(<Illustration name="courgette" size={40} />);

    expect(screen.getByTestId('illustration-courgette', HIDDEN).children).toHaveLength(1);
  });

  it.each(['added-in-a-later-version', 'constructor'])('draws a basket for the unknown name "%s"', name => {
    render(<Illustration name={name} size={40} />);

    expect(screen.getByTestId('illustration-basket', HIDDEN)).toBeOnTheScreen();
  });

  it('is hidden from screen readers', () => {
    render(<Illustration name="banana" size={40} />);

    expect(screen.queryByTestId('illustration-banana')).toBeNull();
  });

  it('can draw every picture in the set', () => {
    const names = Object.keys(svgByName);

    render(
      <>
        {names.map(name => (
          <Illustration key={name} name={name} size={40} />
        ))}
      </>,
    );

    expect(screen.getAllByTestId(/^illustration-/, HIDDEN).filter(view => view.children.length === 1)).toHaveLength(
      names.length,
    );
  });
});
