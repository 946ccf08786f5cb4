import { REASONS, type Reason } from "@/core/contract/reasons"
import type { FailureReason } from "@/lib/api/failure"
import type { Pairs } from "./pairs"

/** The English of each is the contract's own message. */
const IN_JAPANESE: Record<Reason, string> = {
  invalid_input: "入力内容に誤りがあります。",
  signed_out: "もう一度ログインしてください。",
  wrong_credentials: "メールアドレスまたはパスワードが違います。",
  wrong_code: "コードが違うか、有効期限が切れています。",
  wrong_password: "現在のパスワードが違います。",
  forbidden: "このアカウントでは操作できません。",
  not_found: "見つかりませんでした。",
  email_taken: "このメールアドレスは登録済みです。ログインしてください。",
  slot_taken: "この時間はたった今予約されました",
  too_large: "大きすぎて送信できません。",
  photo_too_large: "写真は10MBまでです。",
  not_an_image: "画像として読み込めません。JPEG・PNG・WebPの写真を選んでください。",
  query_too_long: "検索できるのは500文字までです。",
  slot_closed: "この時間は受付を終了しました。",
  slots_not_adjacent: "25分は1枠、50分は連続した2枠が必要です。",
  slot_booked: "予約のある枠は閉じられません。先にレッスンをキャンセルしてください。",
  slot_in_past: "その時刻はすでに過ぎています。",
  too_late: "予約は開始15分前までです。",
  overlap: "同じ時間に別のレッスンを予約しています。",
  key_reused: "この操作は別の予約に使われました。もう一度お試しください。",
  no_entitlement: "このレッスンには、プランまたはチケットの購入が必要です。",
  payment_changed: "無料体験またはプランを使えなくなりました。内容をご確認ください。",
  daily_limit: "毎日プランは1日1回までです。この日の分は使用済みです。",
  monthly_limit: "今月のプランの回数を使い切りました。",
  plan_length: "この長さのレッスンは、ご利用中のプランの対象外です。",
  outside_period: "この日はプランの有効期間外です。",
  not_cancellable: "すでに始まったレッスンはキャンセルできません。",
  not_held: "評価できるのは、実施されたレッスンだけです。",
  room_not_open: "入室できるのは開始5分前からです。",
  room_closed: "このレッスンのルームは閉じました。",
  replaced: "別の端末で入室しました。",
  billing_unavailable: "現在ご購入いただけません。サポートにご連絡ください。",
  invalid_receipt: "購入を確認できませんでした。",
  foreign_receipt: "この購入は別のアカウントのものです。",
  plan_active: "プランは同時に1つまでです。別のプランは、現在のプランの終了後に選べます。",
  too_few_tickets: "チケットの残りが足りません。",
  teacher_full: "この講師の専任受講者はすでに3人です。",
  thread_closed: "このやり取りは終了しています。",
  too_many_decks: "単語帳は100冊までです。",
  deck_full: "1冊の単語帳には500語まで入ります。",
  clock_backwards: "時計は戻せません。",
  too_many_guesses: "間違いが続いたため、しばらくしてからお試しください。",
  rate_limited: "操作が集中しています。少し待ってからお試しください。",
  server_error: "サーバーで問題が発生しました。もう一度お試しください。",
}

const refusals = Object.entries(IN_JAPANESE).map(([reason, ja]) => [
  reason,
  [ja, REASONS[reason as Reason][1]],
])

export const REASON_TEXT: Pairs<FailureReason> = {
  ...(Object.fromEntries(refusals) as Pairs<Reason>),
  offline: ["オフラインです", "You're offline"],
  purchase_failed: [
    "購入できませんでした。料金は請求されていません。",
    "The purchase failed. Nothing was charged.",
  ],
  purchase_cancelled: ["購入をキャンセルしました。", "The purchase was cancelled."],
  unexpected: [
    "問題が発生しました。もう一度お試しください。",
    "Something went wrong. Please try again.",
  ],
}
