import type { ReactNode } from "react"
import { Linking } from "react-native"
import { toEmailUrl, toPhoneUrl } from "@/lib/contact-urls"
import type { IconName } from "./icon"
import { Chevron, Row } from "./row"
import { IconTile } from "./tile"
import { useToaster } from "./toast"

/** Returns a function that opens a tel: or mailto: URL, or says that the phone has no app for it. */
export function useContactOpener(): (url: string) => void {
  const { showToast } = useToaster()
  return (url) =>
    void Linking.openURL(url).catch(() =>
      showToast({ icon: "alert", tint: "danger", title: "This phone has no app for that." }),
    )
}

type ContactRowProps = { icon: IconName; title: string; caption: string; url: string }

function ContactRow({ icon, url, ...text }: ContactRowProps): ReactNode {
  const openContact = useContactOpener()
  return (
    <Row
      {...text}
      leading={<IconTile icon={icon} />}
      trailing={<Chevron />}
      onPress={() => openContact(url)}
    />
  )
}

/** Rows that start a call and an e-mail; an empty value has no row. */
export function ContactRows({ phone, email }: { phone?: string; email?: string }): ReactNode {
  return (
    <>
      {phone ? (
        <ContactRow icon="call-outline" title={phone} caption="Call" url={toPhoneUrl(phone)} />
      ) : null}
      {email ? (
        <ContactRow
          icon="mail-outline"
          title={email}
          caption="Write an e-mail"
          url={toEmailUrl(email)}
        />
      ) : null}
    </>
  )
}
