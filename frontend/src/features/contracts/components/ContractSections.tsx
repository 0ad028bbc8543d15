import {
  describeContract,
  type Contract,
  type ContractFact,
  type ContractSection,
} from '@standbook/domain';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Divider, KeyValueRow, Text } from '../../../components';
import { useFormat } from '../../../locales';
import { ParentObjectsCard } from './ParentObjectsCard';

function FactRow({
  fact,
  isTotal,
}: {
  fact: ContractFact;
  isTotal: boolean;
}): ReactElement {
  const [firstLine = '', ...otherLines] = fact.value.split('\n');

  return (
    <View>
      <KeyValueRow label={fact.label} value={firstLine} isTotal={isTotal} />
      {otherLines.length > 0 && (
        <Text variant="caption" color="textMuted" align="right">
          {otherLines.join('\n')}
        </Text>
      )}
    </View>
  );
}

function PriceRows({ contract }: { contract: Contract }): ReactElement | null {
  const format = useFormat();
  if (contract.kind !== 'stumpage') return null;

  return (
    <>
      {contract.prices.map(
        ({ assortment, pricePerM3, estimatedVolumeM3 }, index) => (
          <KeyValueRow
            key={index}
            label={
              estimatedVolumeM3 === null
                ? assortment
                : `${assortment} · ${format.quantity(estimatedVolumeM3, 'm³')}`
            }
            value={`${format.money(pricePerM3)}/m³`}
          />
        ),
      )}
      <Divider />
    </>
  );
}

function SectionCard({
  contract,
  section,
}: {
  contract: Contract;
  section: ContractSection;
}): ReactElement {
  const { key, heading, facts, paragraphs } = section;
  // Without volumes, the VAT rate is the price list's only fact.
  const hasTotal = key === 'prices' && facts.length > 1;
  const isFinePrint = key === 'prices' || key === 'subject';

  return (
    <Card label={heading}>
      {key === 'prices' && <PriceRows contract={contract} />}
      {facts.map((fact, index) => (
        <Fragment key={fact.label}>
          {key === 'parties' && index > 0 && <Divider />}
          <FactRow fact={fact} isTotal={hasTotal && index === 0} />
        </Fragment>
      ))}
      {paragraphs.map((text, index) => (
        <Text
          key={index}
          variant={isFinePrint ? 'caption' : 'body'}
          color={isFinePrint ? 'textMuted' : 'text'}
        >
          {text}
        </Text>
      ))}
    </Card>
  );
}

interface ContractSectionsProps {
  contract: Contract;
  /** Makes the parent objects open their pages. */
  hasLinks: boolean;
}

/** The contract's complete text as cards. */
export function ContractSections({
  contract,
  hasLinks,
}: ContractSectionsProps): ReactElement {
  const { language } = useFormat();

  return (
    <>
      {describeContract(contract, language).sections.map((section) =>
        section.key === 'parentObjects' && contract.kind === 'stumpage' ? (
          <ParentObjectsCard
            key={section.key}
            contract={contract}
            hasLinks={hasLinks}
          />
        ) : (
          <SectionCard
            key={section.key}
            contract={contract}
            section={section}
          />
        ),
      )}
    </>
  );
}
