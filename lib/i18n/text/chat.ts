import type { Pairs } from "./pairs"

export const CHAT_TEXT = {
  learner: ["Q&A", "Q&A"],
  teacher: ["Q&A受信箱", "Q&A inbox"],
  support: ["サポート受信箱", "Support inbox"],
  open: ["回答待ち", "Open"],
  answered: ["回答済み", "Answered"],
  closed: ["終了", "Closed"],
  unread: ["未読", "Unread"],
  dedicated: ["専任コース", "Dedicated course"],
  replyWithin: ["返信期限まで {{span}}", "Reply within {{span}}"],
  overdue: ["24時間を超過", "Over 24 hours"],
  none: ["メッセージはありません", "Nothing here yet"],
  askHint: [
    "ベトナム語のことなら、何度でも質問できます。講師が日本語でお答えします。",
    "Ask anything about Vietnamese, as often as you like. A teacher replies.",
  ],
  inboxHint: [
    "新しいメッセージは、届きしだいここに表示されます。",
    "New messages appear here as they arrive.",
  ],
  ask: ["質問する", "Ask a question"],
  question: ["質問の内容", "Your question"],
  supportIntro: [
    "レッスンや学習方法について、お気軽にご相談ください。",
    "Ask us about lessons or how to study.",
  ],
  dedicatedIntro: [
    "いつでも質問できます。専任講師が24時間以内を目安にお答えします。",
    "Ask at any time. The dedicated teacher aims to reply within 24 hours.",
  ],
  withdrawn: [
    "ほかの講師が先に回答したか、受講者が退会しました。",
    "Another teacher answered first, or the learner has left.",
  ],
  message: ["メッセージ", "Message"],
  send: ["送信", "Send"],
  sending: ["送信待ち…", "Sending…"],
  notSent: ["未送信：{{why}}", "Not sent: {{why}}"],
  tooLong: ["メッセージは{{n}}文字までです。", "A message can be {{n}} characters at most."],
  earlier: ["以前のメッセージ", "Earlier messages"],
  photo: ["写真", "Photo"],
  addPhoto: ["写真を添付", "Attach a photo"],
  removePhoto: ["写真を取り消す", "Remove the photo"],
  enlarge: ["写真を拡大", "Enlarge the photo"],
  close: ["解決済みにする", "Mark solved"],
  closeHint: [
    "この質問には、以後メッセージを送れなくなります。内容はいつでも読み返せます。",
    "No more messages can be sent in this thread. You can still read it.",
  ],
  confirmClose: ["質問を終了する", "Close the question"],
} satisfies Pairs
