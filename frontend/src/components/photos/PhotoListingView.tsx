import { auditListing } from '@shelfgrade/core/audit';
import type { Job } from '@shelfgrade/core/jobs';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import type { PhotoListing } from '@shelfgrade/core/photos';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClearUsedFacts } from '../../hooks/photos/useProductFacts';
import { AiNote } from '../ai/AiNote';
import { FindingCard } from '../checks/FindingCard';
import { ListingFields } from '../checks/ListingFields';
import { AppText, Card, Column, Notice, Row, ScoreRing, SectionHeader } from '../common';
import { ImageChecks } from './ImageChecks';
import { ImageViewer } from './ImageViewer';
import { MissingFacts } from './MissingFacts';
import { CutOutWarnings } from './RetakeAdvice';
import { SaveToGallery } from './SaveToGallery';

export function PhotoListingView({ job, result }: { job: Job; result: PhotoListing }): ReactNode {
  const { t } = useTranslation();
  useClearUsedFacts(result);
  const { listing, mainImage } = result;
  const audit = useMemo(() => auditListing(listing, { mainImage }), [listing, mainImage]);
  const [selectedPhotoId, setSelectedPhotoId] = useState(result.mainPhotoId);
  const images = result.images.map(({ role, photoId }) => ({
    photoId,
    label: t(`photos.roles.${role}`),
  }));
  return (
    <>
      <Card gap="xs">
        <Row gap="lg">
          <ScoreRing score={audit.score} size={72} />
          <Column fill gap="xs">
            <AppText role="heading" variant="heading">
              {t('photos.listing.ready', {
                domain: MARKETPLACE_DETAILS[listing.marketplace].domain,
              })}
            </AppText>
            <AppText variant="caption" color="neutral">
              {t('photos.listing.scoreNote')}
            </AppText>
          </Column>
        </Row>
        <AiNote targetType="job" targetId={job.id} isReported={job.isReported} />
      </Card>
      {result.missingFacts.length > 0 && <MissingFacts result={result} />}
      <CutOutWarnings warnings={result.warnings} formRoute="/photo-listing" />
      <Card gap="md">
        <ImageViewer
          images={[...images, { photoId: result.sourcePhotoId, label: t('photos.field.selected') }]}
          selectedPhotoId={selectedPhotoId}
          onSelect={setSelectedPhotoId}
        />
        <SaveToGallery
          photoId={selectedPhotoId}
          allPhotoIds={images.map((image) => image.photoId)}
        />
      </Card>
      <ListingFields listing={listing} />
      {!audit.hasWordingRules && <Notice message={t('photos.listing.wordingUnchecked')} />}
      {audit.findings.length > 0 && <SectionHeader title={t('photos.listing.findings')} />}
      {audit.findings.map((finding) => (
        <FindingCard
          key={finding.id}
          finding={finding}
          listing={listing}
          isInitiallyExpanded={false}
        />
      ))}
      <ImageChecks job={job} measurements={mainImage} />
    </>
  );
}
