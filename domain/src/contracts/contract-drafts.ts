import type { DocumentReader } from '../changes';
import {
  isEntity,
  type Company,
  type ContractContent,
  type ContractSubject,
  type DocumentOf,
  type Entity,
  type GeoObject,
  type LandUse,
  type StumpageContent,
  type UsageContent,
} from '../documents';
import { DomainError } from '../errors';
import { sortPrices } from '../felling-sites';
import { getLandUseHa } from '../parcels';
import type { Language } from '../vocabulary';
import { UNSENT_DRAFT_FIELDS } from './contract-status';
import { CONTRACT_WORDING } from './contract-wording';
import { listParentObjects } from './parent-objects';

export interface DraftOptions {
  id: string;
  language: Language;
  /** Receives the signed copy. */
  sellerEmail: string | null;
  /** An ISO date. */
  today: string;
}

type StumpageSubjectFields = Pick<
  StumpageContent,
  'subject' | 'parentObjects' | 'eudrReference'
>;
type UsageSubjectFields = Pick<UsageContent, 'subject' | 'useType'>;
type CommonFields = Omit<StumpageContent | UsageContent, 'kind' | 'subject'>;

async function getRequiredDocument<E extends Entity>(
  reader: DocumentReader,
  entity: E,
  id: string,
): Promise<DocumentOf<E>> {
  const [document] = await reader.getDocuments([id]);
  if (!isEntity(document, entity) || document.deleted) {
    throw new DomainError('NOT_FOUND', { documentId: id });
  }
  return document;
}

async function readOrganisationNames(
  reader: DocumentReader,
  { companyId, regionId }: GeoObject,
): Promise<Omit<ContractSubject, 'name' | 'areaHa'>> {
  const company = await getRequiredDocument(reader, 'company', companyId);
  const region = await getRequiredDocument(reader, 'region', regionId);
  const operation = await getRequiredDocument(
    reader,
    'operation',
    region.operationId,
  );
  return {
    companyName: company.name,
    operationName: operation.name,
    regionName: region.name,
  };
}

async function readStumpageSubject(
  reader: DocumentReader,
  site: GeoObject,
): Promise<StumpageSubjectFields> {
  if (site.type !== 'fellingSite') {
    throw new DomainError('NOT_FOUND', { documentId: site.id });
  }
  return {
    subject: {
      ...(await readOrganisationNames(reader, site)),
      name: site.name,
      areaHa: site.areaHa,
    },
    parentObjects: await listParentObjects(reader, site),
    eudrReference: site.attrs.eudrReference ?? '',
  };
}

/** Falls back on the name for a parcel without a number. */
function identifyParcel(parcel: GeoObject, language: Language): string {
  if (parcel.type !== 'parcel' || !parcel.attrs.number) {
    return parcel.name;
  }
  const { district, section, number } = parcel.attrs;
  const wording = CONTRACT_WORDING[language];
  return [
    district,
    section && `${wording.section} ${section}`,
    `${wording.parcelNumber} ${number}`,
  ]
    .filter(Boolean)
    .join(', ');
}

async function readUsageSubject(
  reader: DocumentReader,
  landUse: LandUse,
  language: Language,
): Promise<UsageSubjectFields> {
  const parcel = await getRequiredDocument(
    reader,
    'geoObject',
    landUse.parcelId,
  );
  const areaHa = getLandUseHa(landUse, parcel);
  return {
    subject: {
      ...(await readOrganisationNames(reader, parcel)),
      name: identifyParcel(parcel, language),
      areaHa,
    },
    useType: landUse.useType,
  };
}

function createCommonFields(
  company: Company,
  owner: Pick<ContractContent, 'regionId' | 'ownerObjectId'>,
  { id, language, sellerEmail }: DraftOptions,
): CommonFields {
  return {
    ...UNSENT_DRAFT_FIELDS,
    ...owner,
    entity: 'contract',
    id,
    deleted: false,
    language,
    parties: {
      seller: {
        name: company.name,
        address: company.address,
        email: sellerEmail,
      },
      buyer: { name: '', address: '', email: null },
    },
    sellerSignature: null,
    vatRatePercent: company.vatRatePercent,
    paymentTerms: company.paymentTerms,
    bankDetails: company.bankDetails,
    taxNumber: company.taxNumber,
    conditions: company.conditions,
  };
}

/** The result is valid once it has a buyer and a price. Throws `NOT_FOUND`. */
export async function prefillStumpageDraft(
  reader: DocumentReader,
  fellingSiteId: string,
  options: DraftOptions,
): Promise<StumpageContent> {
  const site = await getRequiredDocument(reader, 'geoObject', fellingSiteId);
  const company = await getRequiredDocument(reader, 'company', site.companyId);
  const priceList = await reader.listByOwner('priceListItem', [site.id]);
  return {
    ...createCommonFields(
      company,
      { regionId: site.regionId, ownerObjectId: site.id },
      options,
    ),
    ...(await readStumpageSubject(reader, site)),
    kind: 'stumpage',
    prices: sortPrices(priceList).map(
      ({ assortment, pricePerM3, estimatedVolumeM3 }) => ({
        assortment,
        pricePerM3,
        estimatedVolumeM3,
      }),
    ),
    measurementMethod: 'forest',
    riskTransfer: 'processingStart',
    fellingDeadline: null,
    removalDeadline: null,
  };
}

/** The result is valid once it has a buyer. Throws `NOT_FOUND`. */
export async function prefillUsageDraft(
  reader: DocumentReader,
  landUseId: string,
  options: DraftOptions,
): Promise<UsageContent> {
  const landUse = await getRequiredDocument(reader, 'landUse', landUseId);
  const company = await getRequiredDocument(
    reader,
    'company',
    landUse.companyId,
  );
  return {
    ...createCommonFields(
      company,
      { regionId: landUse.regionId, ownerObjectId: landUse.parcelId },
      options,
    ),
    ...(await readUsageSubject(reader, landUse, options.language)),
    // The company's VAT rate and terms are those of its timber sales.
    vatRatePercent: null,
    paymentTerms: '',
    conditions: '',
    kind: 'usage',
    landUseId,
    usageKind: 'landLease',
    companyRole: 'lessor',
    startDate: options.today,
    endDate: null,
    rent: 0,
    rentInterval: 'year',
  };
}

/** Any change of wording voids the frozen PDF and the seller's signature. */
export function resetToUnsignedDraft<Content extends ContractContent>(
  contract: Content,
): Content {
  return { ...contract, ...UNSENT_DRAFT_FIELDS, sellerSignature: null };
}

/** Copies the felling site or land-use row again. Throws `NOT_FOUND`. */
export async function refreshSubject(
  reader: DocumentReader,
  contract: ContractContent,
): Promise<ContractContent> {
  if (contract.kind === 'usage') {
    const landUse = await getRequiredDocument(
      reader,
      'landUse',
      contract.landUseId,
    );
    return {
      ...contract,
      ...(await readUsageSubject(reader, landUse, contract.language)),
    };
  }
  const site = await getRequiredDocument(
    reader,
    'geoObject',
    contract.ownerObjectId,
  );
  return { ...contract, ...(await readStumpageSubject(reader, site)) };
}
