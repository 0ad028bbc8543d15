import type { Contract } from '@standbook/domain';
import type { ResponseWriter } from '../http/route';
import { fileDto } from '../media/dto/media.dto';
import { PDF_CONTENT_TYPE } from './contract-files';
import { getContractFileName } from './contract-mails';

export const PDF_RESPONSE = {
  status: 200,
  description: 'The PDF',
  schema: fileDto,
  contentType: PDF_CONTENT_TYPE,
};

export function writeContractPdf(
  contract: Contract,
  bytes: Uint8Array,
): ResponseWriter {
  return (response) => {
    response.attachment(getContractFileName(contract)).send(Buffer.from(bytes));
  };
}
