import { defineTexts } from '@/lib/texts';

export const userTexts = defineTexts({
  en: {
    subtitle: 'Who may do what',
    invite: 'Invite',
    inviteTitle: 'Invite a user',
    sendInvitation: 'Send invitation',
    invitationSent: (email: string) => `Invitation sent to ${email}`,
    you: (name: string) => `${name} (you)`,
    search: 'Name, email, role or branch',
    noMatch: 'No user matches this search',
    email: 'Email',
    name: 'Name',
    nameMissing: 'Enter a name.',
    emailWrong: 'Enter an address such as name@company.vn.',
    roleHints: {
      hq_admin: 'Sees every branch, refunds anywhere, and manages users, branches and the payout mode.',
      branch_user: 'Sees one branch’s payments and payouts. Refunds only if you allow it.',
      accountant: 'Reads the figures, downloads files and resolves discrepancies. Never refunds.',
    },
    chooseBranch: 'Choose a branch',
    branchMissing: 'A branch user needs a branch.',
    canRefundHint: 'They can refund their own branch’s payments, and enter their password each time.',
    refundLimit: 'Daily refund limit',
    refundLimitHint:
      'A refund past this limit needs a second person’s approval. Leave it empty for no limit.',
    noLimit: 'No limit',
    aDay: (amount: string) => `${amount} a day`,
    limitUnreadable: 'Enter a whole number of dong, or leave it empty.',
    states: {
      active: 'Active',
      invited: 'Invited',
      bounced: 'Not delivered',
      expired: 'Link expired',
      locked: 'Locked',
      deactivated: 'Deactivated',
    },
    edit: 'Edit details and role',
    saved: 'User saved',
    notFound: 'This user was not found',
    invitedNote: (until: string) =>
      `They have not chosen a password yet. The invitation works until ${until}.`,
    bouncedNote:
      'The mail server refused this address, so the invitation did not arrive. Correct the email, and a new one is sent.',
    expiredNote: 'The invitation expired before they chose a password. Invite them again.',
    emailChangeHint:
      'Both addresses get a mail, and the password stays the same. For another person, invite a new user instead.',
    inviteAgain: 'Invite again',
    lockedNote: (time: string) =>
      `Locked until ${time} after five wrong passwords. Resetting the password unlocks it sooner.`,
    deactivatedNote: 'They cannot sign in. What they did stays on record.',
    reactivate: 'Reactivate',
    deactivate: 'Deactivate',
    deactivateTitle: 'Deactivate this user?',
    deactivateNote: (name: string) =>
      `${name} is signed out everywhere at once. You can reactivate them later.`,
    resetTwoStep: 'Reset two-step sign-in',
    resetTwoStepTitle: 'Reset two-step sign-in?',
    resetTwoStepNote: (name: string, isRequired: boolean) =>
      `${name} is signed out everywhere and can then ${isRequired ? 'set it up again' : 'sign in'} with the password alone. Be sure that it is really they who asked.`,
    twoStepWasReset: 'Two-step sign-in was reset',
    twoStepRule: {
      require: {
        intro:
          'At present each user chooses. If you require it, those without it must set it up before they see anything else, even if they are signed in now.',
        confirm: 'Require it of everyone',
        done: 'Two-step sign-in is now required',
      },
      relax: {
        intro:
          'At present it is required of everyone. If you make it optional, those who have it keep it until they turn it off.',
        confirm: 'Make it optional',
        done: 'Two-step sign-in is now optional',
      },
      inUse: (count: number, of: number) => `Users who have it on: ${count} of ${of}`,
      youToo: 'You do not have it yet, so you will set it up next. Have your phone ready.',
    },
  },
  vi: {
    subtitle: 'Vai trò và quyền hạn',
    invite: 'Mời',
    inviteTitle: 'Mời người dùng',
    sendInvitation: 'Gửi lời mời',
    invitationSent: (email) => `Đã gửi lời mời tới ${email}`,
    you: (name) => `${name} (bạn)`,
    search: 'Tên, email, vai trò, chi nhánh',
    noMatch: 'Không có người dùng phù hợp',
    email: 'Email',
    name: 'Họ tên',
    nameMissing: 'Hãy nhập họ tên.',
    emailWrong: 'Hãy nhập địa chỉ dạng ten@congty.vn.',
    roleHints: {
      hq_admin: 'Xem và hoàn tiền ở mọi chi nhánh; quản lý người dùng, chi nhánh và hình thức quyết toán.',
      branch_user: 'Xem giao dịch và quyết toán của một chi nhánh. Chỉ hoàn tiền khi được cấp quyền.',
      accountant: 'Xem số liệu, tải tệp đối soát và xử lý sai lệch. Không được hoàn tiền.',
    },
    chooseBranch: 'Chọn chi nhánh',
    branchMissing: 'Nhân viên chi nhánh cần có một chi nhánh.',
    canRefundHint: 'Người này được hoàn giao dịch của chi nhánh mình, và phải nhập mật khẩu mỗi lần hoàn.',
    refundLimit: 'Hạn mức hoàn tiền mỗi ngày',
    refundLimitHint: 'Vượt mức này cần người thứ hai duyệt. Để trống nếu không giới hạn.',
    noLimit: 'Không có hạn mức',
    aDay: (amount) => `${amount} mỗi ngày`,
    limitUnreadable: 'Hãy nhập số tiền không có phần thập phân, hoặc để trống.',
    states: {
      active: 'Hoạt động',
      invited: 'Đã mời',
      bounced: 'Không gửi được',
      expired: 'Lời mời hết hạn',
      locked: 'Tạm khóa',
      deactivated: 'Đã vô hiệu hóa',
    },
    edit: 'Sửa thông tin và vai trò',
    saved: 'Đã lưu người dùng',
    notFound: 'Không tìm thấy người dùng này',
    invitedNote: (until) => `Người này chưa đặt mật khẩu. Lời mời có hiệu lực đến ${until}.`,
    bouncedNote:
      'Máy chủ thư từ chối địa chỉ này nên lời mời không đến nơi. Hãy sửa email, lời mời mới sẽ được gửi ngay.',
    expiredNote: 'Lời mời đã hết hạn trước khi người này đặt mật khẩu. Hãy mời lại.',
    emailChangeHint:
      'Cả hai địa chỉ đều được thông báo, và mật khẩu không đổi. Nếu là người khác, hãy mời người dùng mới.',
    inviteAgain: 'Mời lại',
    lockedNote: (time) =>
      `Tạm khóa đến ${time} do sai mật khẩu năm lần. Đặt lại mật khẩu sẽ mở khóa sớm hơn.`,
    deactivatedNote: 'Người này không thể đăng nhập. Các thao tác trước đây vẫn được lưu.',
    reactivate: 'Kích hoạt lại',
    deactivate: 'Vô hiệu hóa',
    deactivateTitle: 'Vô hiệu hóa người dùng?',
    deactivateNote: (name) => `${name} sẽ bị đăng xuất ngay trên mọi thiết bị. Bạn có thể kích hoạt lại sau.`,
    resetTwoStep: 'Đặt lại xác thực hai bước',
    resetTwoStepTitle: 'Đặt lại xác thực hai bước?',
    resetTwoStepNote: (name, isRequired) =>
      `${name} sẽ bị đăng xuất trên mọi thiết bị, sau đó chỉ cần mật khẩu để ${isRequired ? 'thiết lập lại' : 'đăng nhập'}. Hãy chắc chắn chính người này đã yêu cầu.`,
    twoStepWasReset: 'Đã đặt lại xác thực hai bước',
    twoStepRule: {
      require: {
        intro:
          'Hiện mỗi người tự chọn. Nếu bắt buộc, ai chưa có sẽ phải thiết lập trước khi xem bất cứ nội dung nào, kể cả khi đang đăng nhập.',
        confirm: 'Bắt buộc với mọi người',
        done: 'Đã bắt buộc xác thực hai bước',
      },
      relax: {
        intro:
          'Hiện đang bắt buộc với mọi người. Nếu bỏ bắt buộc, ai đã bật vẫn giữ nguyên cho đến khi tự tắt.',
        confirm: 'Bỏ bắt buộc',
        done: 'Đã bỏ bắt buộc xác thực hai bước',
      },
      inUse: (count, of) => `Số người đã bật: ${count}/${of}`,
      youToo: 'Bạn chưa bật, nên sẽ thiết lập ngay sau đây. Hãy chuẩn bị điện thoại.',
    },
  },
});
