import { screen } from '@testing-library/react-native';

import { buildAccount, buildMembership, buildTenant } from '../../../dev/fixtures/account';
import { buildUploadReply, getUploadUrl } from '../../../dev/fixtures/uploads';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildSubmitReply, SUBMIT_OPERATION } from '../../../dev/testing/renderForm';

const MEMBERSHIP_ID = '00000000-0000-4000-8000-0000000000a1';
const TENANT_ID = '00000000-0000-4000-8000-0000000000a2';
const FORM_ID = '00000000-0000-4000-8000-0000000000a3';
const SUBMISSION_ID = '00000000-0000-4000-8000-0000000000a4';
const PHOTO_PATH = `${MEMBERSHIP_ID}/drafts/1.jpg`;
const QUOTE_PATH = `${MEMBERSHIP_ID}/drafts/2.pdf`;

// Released phones hold this exact text. Add a value for a new format instead of changing it.
function buildVersion1Text(status) {
  return `{"version": 1, "drafts": [{
    "id": "00000000-0000-4000-8000-0000000000a5",
    "submissionId": "${SUBMISSION_ID}",
    "membershipId": "${MEMBERSHIP_ID}",
    "tenantId": "${TENANT_ID}",
    "status": "${status}",
    "attemptCount": 0, "errorCode": null, "fieldErrors": {}, "updatedAt": 1799400000000,
    "form": {
      "id": "${FORM_ID}", "title": "Damage report", "description": "", "version": "first",
      "fields": [
        {"key": "boat", "label": "Boat", "kind": "text", "required": true, "options": []},
        {"key": "cost", "label": "Cost", "kind": "number", "required": true, "options": []},
        {"key": "day", "label": "Day", "kind": "date", "required": true, "options": []},
        {"key": "safe", "label": "Safe", "kind": "choice", "required": true, "options": ["Yes", "No"]},
        {"key": "photo", "label": "Photo", "kind": "photo", "required": true, "options": []},
        {"key": "quote", "label": "Quote", "kind": "document", "required": true, "options": []}
      ]
    },
    "inputs": {
      "boat:text": "Heron", "cost:text": "37.5", "day:date": "2027-01-05", "safe:text": "No",
      "photo:photo": {
        "path": "${PHOTO_PATH}", "name": "bow.jpg", "mimeType": "image/jpeg", "sizeBytes": 9,
        "url": "http://127.0.0.1/uploads/earlier"
      },
      "quote:document": {
        "path": "${QUOTE_PATH}", "name": "quote.pdf", "mimeType": "application/pdf", "sizeBytes": 9
      }
    },
    "answers": {
      "boat": "Heron", "cost": 37.5, "day": "2027-01-05", "safe": "No",
      "photo": {
        "path": "${PHOTO_PATH}", "name": "bow.jpg", "mimeType": "image/jpeg", "sizeBytes": 9
      },
      "quote": {
        "path": "${QUOTE_PATH}", "name": "quote.pdf", "mimeType": "application/pdf", "sizeBytes": 9
      }
    }
  }]}`;
}

function renderWithStoredDrafts(storedText, url) {
  const membership = buildMembership({ id: MEMBERSHIP_ID, tenant: buildTenant({ id: TENANT_ID }) });
  const services = createTestServices({
    account: buildAccount({ memberships: [membership] }),
    replies: { 'POST /uploads': buildUploadReply, [SUBMIT_OPERATION]: buildSubmitReply },
  });
  services.cacheStorage.entries[`membership.${MEMBERSHIP_ID}.drafts`] = storedText;
  for (const path of [PHOTO_PATH, QUOTE_PATH]) services.fileStore.fileSizes.set(path, 9);
  return renderApp({ url, services });
}

it('opens a version 1 draft with an input of every kind', async () => {
  renderWithStoredDrafts(buildVersion1Text('editing'), `/forms/${FORM_ID}`);

  expect(await screen.findByLabelText('Boat')).toHaveDisplayValue('Heron');
  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('37.5');
  expect(screen.getByLabelText(/^Day: Tuesday,? 5 January/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
  expect(screen.getByText('bow.jpg')).toBeOnTheScreen();
  expect(screen.getByText('quote.pdf')).toBeOnTheScreen();
});

it('sends a waiting version 1 draft under its stored submission id', async () => {
  const { backend } = renderWithStoredDrafts(buildVersion1Text('waiting'), '/');

  await screen.findByText('“Damage report” was sent.');

  expect(backend.listRequests(SUBMIT_OPERATION)[0].body).toEqual({
    id: SUBMISSION_ID,
    formVersion: 'first',
    answers: {
      boat: 'Heron',
      cost: 37.5,
      day: '2027-01-05',
      safe: 'No',
      photo: 'http://127.0.0.1/uploads/earlier',
      quote: getUploadUrl('quote.pdf'),
    },
  });
});
