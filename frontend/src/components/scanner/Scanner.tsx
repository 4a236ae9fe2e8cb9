import { isValidBarcode, normalizeBarcode } from '@shelfgrade/core/product-id';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCameraPermission } from '../../hooks/scanner/useCameraPermission';
import { Button, PermissionNotice } from '../common';
import { Screen } from '../layout';
import { BarcodeCard } from './BarcodeCard';
import { BarcodeField } from './BarcodeField';
import { BarcodeMatches } from './BarcodeMatches';
import { Viewfinder } from './Viewfinder';

export function Scanner(): ReactNode {
  const { t } = useTranslation();
  const hasPermission = useCameraPermission();
  const [text, setText] = useState('');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const code = normalizeBarcode(text);
  const isValid = isValidBarcode(code);

  useEffect(() => {
    if (code) {
      void notificationAsync(
        isValid ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
      );
    }
  }, [code, isValid]);

  // The camera stops at a valid code, so that a second code in view cannot replace its result.
  return (
    <Screen
      title={t('tools.names.scanner')}
      footer={
        isValid && (
          <Button icon="scan" label={t('market.scanner.scanAnother')} onPress={() => setText('')} />
        )
      }
    >
      {code ? <BarcodeCard code={code} isValid={isValid} /> : null}
      {isValid ? (
        <BarcodeMatches code={code} />
      ) : (
        <>
          {hasPermission === false ? (
            <PermissionNotice
              title={t('market.scanner.cameraDeniedTitle')}
              message={t('market.scanner.cameraDenied')}
            />
          ) : (
            <Viewfinder
              isEnabled={hasPermission === true}
              isTorchOn={isTorchOn}
              onToggleTorch={() => setIsTorchOn(!isTorchOn)}
              onScan={setText}
            />
          )}
          <BarcodeField onSubmit={setText} />
        </>
      )}
    </Screen>
  );
}
