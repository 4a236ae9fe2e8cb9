import { categoryCheckContract } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { ProductField } from '../../../src/components/product/ProductField';
import { TextToolForm } from '../../../src/components/text-tools/TextToolForm';
import { useCreateJob } from '../../../src/hooks/jobs/useCreateJob';
import { useProductField } from '../../../src/hooks/product/useProductField';

export default function CategoryCheckRoute(): ReactNode {
  const productField = useProductField();
  const creation = useCreateJob(categoryCheckContract);

  function submit(): void {
    const product = productField.validate();
    if (product) {
      creation.mutate({ product });
    }
  }

  return (
    <TextToolForm kind="categoryCheck" creation={creation} onSubmit={submit}>
      <ProductField field={productField} onSubmit={submit} />
    </TextToolForm>
  );
}
