import asyncio
import uuid

from dev.fake_store import FakeReceipt, FakeReceiptVerifier
from santaku.billing.store import StoreUnavailableError


class ScriptedStore(FakeReceiptVerifier):
    """A store whose purchases can change without the app sending a new receipt."""

    def __init__(self, clock):
        super().__init__(clock)
        self.purchases = {}
        self.is_available = True
        self.verification_count = 0
        self.has_verified = asyncio.Event()

    def create_receipt(self, with_trial=False):
        receipt = uuid.uuid4().hex
        self.purchases[receipt] = FakeReceipt(
            transaction_id=receipt, started_at=self.clock(), with_trial=with_trial, auto_renew=True
        )
        return receipt

    async def verify_receipt(self, receipt):
        self.verification_count += 1
        self.has_verified.set()
        if not self.is_available:
            raise StoreUnavailableError
        purchase = self.purchases.get(receipt)
        return await super().verify_receipt(purchase.model_dump_json() if purchase else receipt)
