import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

/** Shows the PDF at the local `uri`. */
export function PdfView({ uri, label, backgroundColor, onPageChange, onPressLink, onError }) {
  return (
    <Pdf
      accessibilityLabel={label}
      source={{ uri }}
      style={{ flex: 1, backgroundColor }}
      fitPolicy={FIT_WIDTH}
      // The default turns off certificate checks.
      trustAllCerts={false}
      onPageChanged={(pageNumber, pageCount) => onPageChange({ pageNumber, pageCount })}
      onPressLink={onPressLink}
      onError={onError}
    />
  );
}
