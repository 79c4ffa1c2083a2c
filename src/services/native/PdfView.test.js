import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

const URI = 'file:///documents/plan.pdf';

it('passes the local URI with certificate checks on', () => {
  render(<PdfView uri={URI} />);

  expect(screen.root.props).toMatchObject({ source: { uri: URI }, trustAllCerts: false });
});

it('reports the page position', () => {
  const onPageChange = jest.fn();
  render(<PdfView uri={URI} onPageChange={onPageChange} />);

  fireEvent(screen.root, 'pageChanged', 2, 5);

  expect(onPageChange).toHaveBeenCalledWith({ pageNumber: 2, pageCount: 5 });
});
